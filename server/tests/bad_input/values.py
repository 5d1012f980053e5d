"""Values that JSON can carry and that Python, PostgreSQL or a library may not accept."""

NUL_TEXT = "a\x00b"
LONE_SURROGATE_TEXT = "password\ud800"

BAD_TEXTS = [
    "",
    NUL_TEXT,
    "9" * 5000,
    "Mars/Olympus_Mons",
    "0001-01-01T00:00:00+23:59",
    "8999-12-31T23:59:59Z",
    "00000000-0000-0000-0000-000000000000",
]
BAD_VALUES = [
    *BAD_TEXTS,
    LONE_SURROGATE_TEXT,
    None,
    2**31,
    -(10**30),
    float("nan"),
    [NUL_TEXT, 10**30],
    {LONE_SURROGATE_TEXT: {}},
]
MALFORMED_BODIES = [
    b"",
    b"null",
    b"[]",
    b'"text"',
    b"7",
    b'{"unterminated":',
    b"\xff\xfe\xfd",
    b'{"\\ud800": 1}',
    b'{"version": ' + b"9" * 10_000 + b"}",
    b"[" * 50_000 + b"]" * 50_000,
    b'{"a":' * 20_000 + b"1" + b"}" * 20_000,
]
