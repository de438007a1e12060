import json
from unittest.mock import AsyncMock

import pytest
from channels.testing import HttpCommunicator

from core.asgi import ApiHandler


@pytest.mark.django_db
@pytest.mark.parametrize("parameters", [b"a*=unknown''%41", b"a*=1; a*0=2"])
async def test_malformed_content_type_parameter_is_refused(parameters):
    headers = [(b"content-type", b"application/json; " + parameters)]
    communicator = HttpCommunicator(ApiHandler(), "GET", "/health", headers=headers)

    response = await communicator.get_response(timeout=10)

    assert (response["status"], json.loads(response["body"])["code"]) == (400, "invalid_request")


async def test_rest_of_an_oversized_body_is_not_stored(settings):
    settings.DATA_UPLOAD_MAX_MEMORY_SIZE = 4
    chunk = {"type": "http.request", "body": b"abc", "more_body": True}
    receive = AsyncMock(side_effect=[chunk] * 100 + [{"type": "http.request"}])

    with await ApiHandler().read_body(receive) as body_file:
        assert body_file.read() == b"abcabc"
