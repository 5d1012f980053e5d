from tests.support.concurrency import run_concurrently

# Several times the size of the database pool.
REQUEST_COUNT = 60


def test_simultaneous_requests_all_succeed_under_gevent(family):
    responses = run_concurrently([lambda: family.owner_client.get("/phones")] * REQUEST_COUNT)

    assert {response.status_code for response in responses} == {200}
