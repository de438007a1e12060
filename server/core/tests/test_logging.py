import io
import logging
from unittest.mock import Mock

import pytest


@pytest.fixture
def console_log(monkeypatch):
    """Capture the output of the configured handler, with its filter and format."""
    [handler] = [handler for handler in logging.root.handlers if handler.name == "console"]
    monkeypatch.setattr(handler, "stream", io.StringIO())
    return handler.stream


@pytest.fixture
def crashed_response(anonymous_client, monkeypatch, console_log):
    monkeypatch.setattr("accounts.sign_in.get_tenant", Mock(side_effect=RuntimeError("defect")))
    anonymous_client.raise_request_exception = False
    credentials = {"tenantHost": "erp.example.com", "username": "a", "password": "typed-secret"}
    return anonymous_client.post("/auth/login", credentials)


def test_crash_is_logged_with_the_request_id(crashed_response, console_log):
    assert f"ERROR [{crashed_response['X-Request-ID']}]" in console_log.getvalue()


def test_crash_is_logged_without_the_password(crashed_response, console_log):
    assert "RuntimeError: defect" in console_log.getvalue()
    assert "typed-secret" not in console_log.getvalue()


def test_crash_reveals_nothing_to_the_client(crashed_response):
    assert crashed_response.json() == {
        "code": "server_error",
        "message": "The server failed to handle the request.",
    }
