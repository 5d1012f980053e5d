"""Audio uploads. `tests/media/fixtures/README.md` says how the files were made."""

import wave
from io import BytesIO
from pathlib import Path

FIXTURE_DIRECTORY = Path(__file__).parents[1] / "media" / "fixtures"


def read_media_fixture(file_name):
    return (FIXTURE_DIRECTORY / file_name).read_bytes()


def build_wav(duration_sec, sample_rate=8000):
    output = BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(2)
        writer.setframerate(sample_rate)
        writer.writeframes(bytes(2 * round(duration_sec * sample_rate)))
    return output.getvalue()
