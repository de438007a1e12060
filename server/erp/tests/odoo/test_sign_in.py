from contextlib import suppress

import pytest

from erp.errors import (
    InvalidCredentialsError,
    SignInThrottledError,
    UnavailableError,
    UnsupportedVersionError,
)
from erp.tests.odoo.fake.sessions import COOLDOWN_FAILURE_COUNT
from erp.tests.odoo.proxy import Response


def test_user_has_the_name_email_and_language(harness):
    username, password = harness.admin.create_user("operator", email="ada@example.com")

    user = harness.create_connector().authenticate_user(username, password)

    assert (user.display_name, user.email, user.language) == (username, "ada@example.com", "en")


def test_missing_email_is_an_empty_string(connector):
    assert connector.get_user().email == ""


def test_server_info_names_the_version(harness):
    info = harness.create_connector().get_server_info()

    assert info.product == "Odoo"
    assert info.version.startswith(f"{harness.admin.version}.0")


@pytest.mark.parametrize("series", ["17.0", "saas~18.3", "20.0"])
def test_server_info_refuses_an_unsupported_version(fake_odoo, fake_harness, series):
    fake_odoo.series = series

    with pytest.raises(UnsupportedVersionError, match=f"Odoo {series} is not supported"):
        fake_harness.create_connector().get_server_info()


def test_unsupported_version_does_not_receive_the_password(fake_odoo, fake_harness):
    fake_odoo.series = "17.0"

    with pytest.raises(UnsupportedVersionError):
        fake_harness.start_session("operator")

    assert "/web/session/authenticate" not in fake_harness.proxy.call_names


@pytest.mark.parametrize("database", ["no_such_database", ""])
def test_incorrect_database_option_is_unavailable(harness, database):
    harness.options = harness.options | {"database": database}

    with pytest.raises(UnavailableError, match="database"):
        harness.start_session("operator")


@pytest.mark.parametrize("body", [b"<html>Maintenance</html>", b"[]", b'{"result": {}}'])
def test_response_that_is_not_json_rpc_is_unavailable(fake_harness, body):
    fake_harness.proxy.replace_response(0, Response(200, body))

    with pytest.raises(UnavailableError, match="no JSON-RPC result"):
        fake_harness.start_session("operator")


def test_cooldown_is_not_reported_as_an_incorrect_password(fake_harness):
    for _ in range(COOLDOWN_FAILURE_COUNT):
        with suppress(InvalidCredentialsError):
            fake_harness.create_connector().authenticate_user("colleague", "incorrect")

    with pytest.raises(SignInThrottledError):
        fake_harness.start_session("operator")


def test_rotated_session_id_replaces_the_token(fake_odoo, fake_harness):
    connector = fake_harness.start_session("operator")
    initial_token = connector.session_token
    fake_odoo.rotates_every_session = True

    user = connector.get_user()

    assert connector.session_token != initial_token
    assert fake_harness.create_connector(connector.session_token).get_user() == user


def test_status_404_from_a_gateway_does_not_end_the_session(fake_harness):
    connector = fake_harness.start_session("operator")
    fake_harness.proxy.upstream = lambda request: Response(404)

    with pytest.raises(UnavailableError):
        connector.list_warehouses()
