import pytest

from core.tests.helpers import get_error


def parse_error_body(response):
    assert set(response.json()) == {"code", "message"}
    return get_error(response)


def post_login(client, body, content_type="application/json"):
    return client.generic("POST", "/auth/login", body, content_type)


@pytest.mark.parametrize(
    "value",
    [
        pytest.param(rb'"a\u0000"', id="NUL"),
        pytest.param(rb'{"a\u0000": 1}', id="NUL in a key"),
        pytest.param(rb'[{"a": "\ud83d"}]', id="lone surrogate"),
        pytest.param(b'"\xff"', id="invalid UTF-8"),
        pytest.param(b"NaN", id="NaN"),
        pytest.param(b"-Infinity", id="infinity"),
        pytest.param(b"9" * 5000, id="5,000 digits"),
        pytest.param(b"[" * 30 + b"]" * 30, id="depth 30"),
        pytest.param(b"[" * 100_000 + b"]" * 100_000, id="depth 100,000"),
        pytest.param(b"[1,", id="truncated"),
    ],
)
def test_unprocessable_json_is_refused_in_any_field(anonymous_client, value):
    response = post_login(anonymous_client, b'{"unusedField": %b}' % value)

    assert parse_error_body(response) == (400, "invalid_request")
    assert response.json()["message"].startswith("The JSON body is invalid")


def test_surrogate_pair_is_accepted(anonymous_client, db):
    body = rb'{"tenantHost": "\ud83d\udce6", "username": "a", "password": "b"}'

    assert "📦" in post_login(anonymous_client, body).json()["message"]


@pytest.mark.parametrize("body", ["", "null", "7", '"text"', "[]"])
def test_body_that_is_not_an_object_is_refused(anonymous_client, body):
    assert parse_error_body(post_login(anonymous_client, body)) == (400, "invalid_request")


def test_validation_error_names_the_field_in_camel_case(anonymous_client):
    response = anonymous_client.post("/auth/login", {"username": "a", "password": "b"})

    assert response.json()["message"] == "tenantHost: This field is required."


def test_oversized_body_is_refused(anonymous_client, settings):
    response = post_login(anonymous_client, " " * settings.DATA_UPLOAD_MAX_MEMORY_SIZE + "{}")

    assert parse_error_body(response) == (400, "invalid_request")
    assert "too large" in response.json()["message"]


@pytest.mark.parametrize(
    "content_type",
    [
        "text/plain",
        "multipart/form-data",
        "application/x-www-form-urlencoded",
        "application/json; charset=utf-7",
    ],
)
def test_other_content_type_is_refused(anonymous_client, content_type):
    response = post_login(anonymous_client, "{}", content_type)

    assert parse_error_body(response) == (415, "unsupported_media_type")


@pytest.mark.parametrize(
    "accept", ["text/html", "application/json; a*=unknown''%41", "*/*; a*=1; a*0=2"]
)
def test_accept_header_without_json_is_refused(anonymous_client, accept):
    response = anonymous_client.get("/health", headers={"Accept": accept})

    assert parse_error_body(response) == (406, "not_acceptable")


@pytest.mark.parametrize(
    "accept", ["*/*", "application/json; charset=utf-8", "application/json, text/plain, */*"]
)
def test_accept_header_with_json_is_accepted(anonymous_client, db, accept):
    assert anonymous_client.get("/health", headers={"Accept": accept}).status_code == 200


@pytest.mark.parametrize(
    "path",
    [
        "/bins/a%00/stock",
        "/items?q=%00&q=a",
        pytest.param("/items?" + "a&" * 1001, id="1,001 parameters"),
    ],
)
def test_unprocessable_url_is_refused(anonymous_client, path):
    assert parse_error_body(anonymous_client.get(path)) == (400, "invalid_request")


@pytest.mark.parametrize("path", ["/missing", "/health/", "/health?format=xml"])
def test_unknown_url_is_not_found(anonymous_client, path):
    assert parse_error_body(anonymous_client.get(path)) == (404, "not_found")


def test_other_method_is_refused(anonymous_client):
    assert parse_error_body(anonymous_client.delete("/health")) == (405, "method_not_allowed")
