import pytest

from bookings.tests.helpers import build_count, get_outcomes, post_lines
from tests.endpoints import LOCAL_ID, send_example_request


@pytest.fixture
def stock_take(tenant, imported_catalog, create_api_client):
    """Give `tenant` a running stock-take, so that every endpoint has data to return."""
    client = create_api_client("lead")
    assert get_outcomes(post_lines(client, build_count(localId=LOCAL_ID))) == ["booked"]
    for endpoint in (
        "PUT /devices",
        "PUT /presence",
        "POST /messages",
        "POST /recounts",
        "POST /bins/{binId}/empty-confirmations",
    ):
        assert send_example_request(client, endpoint, tenant).status_code in {201, 204}, endpoint
