from datetime import timedelta

import pytest
from cryptography.fernet import Fernet
from django.utils import timezone

from accounts.authentication import SessionTokenAuthentication
from accounts.erp_access import open_connector
from accounts.models import SignInFailure, UserSession
from accounts.tasks import purge_expired_sessions
from accounts.tokens import issue_token
from core.tests.helpers import get_error
from erp.errors import UnavailableError


def test_token_of_a_sign_in_authenticates(sign_in, anonymous_client):
    headers = {"Authorization": f"Bearer {sign_in().json()['token']}"}

    assert anonymous_client.get("/warehouses", headers=headers).status_code == 200


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Bearer ä", "Basic YTpi"])
def test_request_without_a_valid_token_is_refused(anonymous_client, header):
    assert anonymous_client.get("/warehouses", headers={"Authorization": header}).status_code == 401


def test_token_with_the_signature_of_another_is_refused(create_session, anonymous_client):
    claims, _, _ = issue_token(create_session("lead")).rpartition(".")
    _, _, signature = issue_token(create_session("operator")).rpartition(".")
    headers = {"Authorization": f"Bearer {claims}.{signature}"}

    assert anonymous_client.get("/warehouses", headers=headers).status_code == 401


def test_token_ends_with_its_session(api_client):
    UserSession.objects.update(expires_at=timezone.now())

    response = api_client.get("/warehouses")

    assert get_error(response) == (401, "session_expired")


def test_token_ends_with_the_erp_session(api_client, erp):
    erp.fault_mode = "expired_session"
    api_client.get("/warehouses")
    erp.fault_mode = "none"

    assert api_client.get("/warehouses").status_code == 401


def test_token_ends_with_a_change_of_the_encryption_key(api_client, settings):
    settings.ERP_TOKEN_KEY = Fernet.generate_key()

    assert api_client.get("/warehouses").json()["code"] == "session_expired"


@pytest.mark.parametrize("fault_mode", ["none", "unavailable"])
def test_token_ends_with_sign_out(api_client, erp, fault_mode):
    erp.fault_mode = fault_mode

    assert api_client.post("/auth/logout").status_code == 204
    assert api_client.get("/warehouses").status_code == 401


def test_sign_out_ends_the_erp_session(api_client, erp):
    api_client.post("/auth/logout")

    assert erp.usernames_by_token == {}


def test_sign_out_keeps_the_session_of_another_device(api_client, create_api_client):
    other_client = create_api_client("operator")

    api_client.post("/auth/logout")

    assert other_client.get("/warehouses").status_code == 200


def test_rotated_erp_token_is_saved(create_session):
    with open_connector(create_session("operator")) as connector:
        connector.session_token = "rotated"

    assert UserSession.objects.get().erp_token == "rotated"


def test_purge_deletes_only_expired_sessions(create_session):
    create_session("operator")
    UserSession.objects.update(expires_at=timezone.now())
    active_session = create_session("lead")

    purge_expired_sessions()

    assert list(UserSession.objects.all()) == [active_session]


def test_purge_deletes_only_old_sign_in_failures(tenant):
    SignInFailure.objects.create(tenant=tenant, created_at=timezone.now() - timedelta(days=8))
    recent_failure = SignInFailure.objects.create(tenant=tenant)

    purge_expired_sessions()

    assert list(SignInFailure.objects.all()) == [recent_failure]


def test_connectors_of_one_request_share_its_deadline(session, rf, settings):
    request = rf.get("/", headers={"Authorization": f"Bearer {issue_token(session)}"})
    _, request_session = SessionTokenAuthentication().authenticate(request)
    request_session.erp_deadline -= settings.ERP_TIMEOUT_SECONDS

    with pytest.raises(UnavailableError), open_connector(request_session) as connector:
        connector.get_user()
