from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from erp.errors import InvalidCredentialsError, SessionExpiredError
from erp.tests.contract.helpers import generate_code, submit_line


def test_server_info_has_the_current_time_without_a_session(harness):
    info = harness.create_connector().get_server_info()

    assert abs(info.current_time - datetime.now(UTC)) < timedelta(minutes=5)


@pytest.mark.parametrize(
    ("role", "can_count", "is_lead"),
    [("operator", True, False), ("lead", True, True), ("office", False, False)],
)
def test_sign_in_returns_the_roles(harness, role, can_count, is_lead):
    user = harness.create_connector().authenticate_user(*harness.get_credentials(role))

    assert (user.can_count, user.is_lead) == (can_count, is_lead)


def test_incorrect_password_is_invalid_credentials(harness):
    username, _ = harness.get_credentials("operator")

    with pytest.raises(InvalidCredentialsError):
        harness.create_connector().authenticate_user(username, "incorrect")


def test_unknown_username_is_invalid_credentials(harness):
    with pytest.raises(InvalidCredentialsError):
        harness.create_connector().authenticate_user(generate_code(), "incorrect")


def test_session_token_identifies_the_user_in_another_connector(harness):
    connector = harness.create_connector()
    user = connector.authenticate_user(*harness.get_credentials("operator"))

    assert harness.create_connector(connector.session_token).get_user() == user


def test_later_sign_in_does_not_replace_another_users_session(harness, connector):
    harness.start_session("lead")

    assert not connector.get_user().is_lead


def test_connector_without_a_token_does_not_inherit_a_session(harness):
    harness.start_session("lead")

    with pytest.raises(SessionExpiredError):
        harness.create_connector().get_user()


def test_end_session_invalidates_the_token(harness, connector):
    session_token = connector.session_token

    connector.end_session()

    with pytest.raises(SessionExpiredError):
        harness.create_connector(session_token).get_user()


def test_read_with_an_expired_session_raises(harness, connector):
    harness.expire_session(connector.session_token)

    with pytest.raises(SessionExpiredError):
        connector.list_warehouses()


def test_submission_with_an_expired_session_books_nothing(harness, connector, bin_id, item_id):
    harness.expire_session(connector.session_token)

    with pytest.raises(SessionExpiredError):
        submit_line(connector, harness.build_line(bin_id, item_id, 7))

    assert harness.get_quantity(bin_id, item_id) == 10


def test_search_with_an_expired_session_is_not_an_empty_result(harness, connector, bin_id, item_id):
    harness.expire_session(connector.session_token)

    with pytest.raises(SessionExpiredError):
        connector.find_bookings(uuid4(), [harness.build_line(bin_id, item_id, 7)])
