import logging
from datetime import datetime, timedelta

import pytest
from django.core import serializers

from accounts.models import SignInFailure, Tenant, User, UserSession
from core.tests.helpers import get_error


def test_sign_in_returns_the_erp_user(sign_in):
    body = sign_in("operator").json()

    assert (body["userId"], body["displayName"], body["language"]) == (
        "user-operator",
        "M. Lind",
        "en",
    )


@pytest.mark.parametrize(
    ("username", "expected"), [("operator", ["operator"]), ("lead", ["operator", "lead"])]
)
def test_roles_come_from_the_erp(sign_in, username, expected):
    assert sign_in(username).json()["roles"] == expected


@pytest.mark.parametrize(
    ("username", "expected"),
    [("operator", ["W01"]), ("lead", ["W01", "W02", "W03"]), ("unassigned", [])],
)
def test_warehouses_come_from_the_erp(sign_in, username, expected):
    assert [warehouse["code"] for warehouse in sign_in(username).json()["warehouses"]] == expected


def test_session_lasts_12_hours(sign_in):
    body = sign_in().json()

    signed_in_at = datetime.fromisoformat(body["signedInAt"])
    assert datetime.fromisoformat(body["expiresAt"]) == signed_in_at + timedelta(hours=12)


@pytest.mark.parametrize("changes", [{"password": "wrong"}, {"username": "nobody"}])
def test_wrong_credentials_start_no_session(sign_in, changes):
    response = sign_in(**changes)

    assert get_error(response) == (401, "invalid_credentials")
    assert not UserSession.objects.exists()


def test_user_without_a_warehouse_role_is_refused(sign_in):
    response = sign_in("office")

    assert get_error(response) == (403, "permission_denied")


def test_refused_user_leaves_no_erp_session(sign_in, erp):
    sign_in("office")

    assert erp.usernames_by_token == {}


def test_erp_outage_is_not_reported_as_a_wrong_password(sign_in, erp):
    erp.fault_mode = "unavailable"

    response = sign_in()

    assert get_error(response) == (503, "erp_unavailable")


def test_password_keeps_its_surrounding_spaces(sign_in, erp):
    erp.users["operator"].password = " pass phrase "

    assert sign_in().status_code == 200


@pytest.mark.parametrize("template", [" {} ", "https://{}", "HTTPS:// {}/odoo/inventory?debug=1"])
def test_address_as_typed_finds_the_tenant(sign_in, tenant, template):
    assert sign_in(tenantHost=template.format(tenant.host.upper())).status_code == 200


def test_http_address_is_refused(sign_in, tenant, erp):
    response = sign_in(tenantHost=f"http://{tenant.host}")

    assert get_error(response) == (400, "insecure_host")
    assert erp.requests == []


def test_unregistered_host_receives_no_request(sign_in, tenant, erp):
    tenant.delete()

    response = sign_in()

    assert get_error(response) == (400, "unknown_tenant")
    assert erp.requests == []


@pytest.mark.parametrize(
    "changes", [{"password": ""}, {"username": None}, {"username": ["a"]}, {"username": "a" * 255}]
)
def test_malformed_credentials_do_not_reach_the_erp(sign_in, erp, changes):
    response = sign_in(**changes)

    assert get_error(response) == (400, "invalid_request")
    assert erp.requests == []


@pytest.mark.parametrize(
    ("one_time_code", "expected"), [("", "one_time_code_required"), ("0", "invalid_one_time_code")]
)
def test_two_factor_account_needs_its_code(sign_in, erp, one_time_code, expected):
    erp.users["operator"].one_time_code = "123456"

    response = sign_in(oneTimeCode=one_time_code)

    assert get_error(response) == (401, expected)


def test_one_time_code_can_be_typed_in_groups(sign_in, erp):
    erp.users["operator"].one_time_code = "123456"

    assert sign_in(oneTimeCode="123 456").status_code == 200


def test_equal_user_id_of_another_tenant_is_another_user(sign_in):
    other_tenant = Tenant.objects.create(host="other.example.com", connector="rest")
    other_user = User.objects.create(tenant=other_tenant, erp_id="user-operator")

    sign_in("operator")

    assert UserSession.objects.get().user != other_user


@pytest.mark.django_db(transaction=True)
def test_database_holds_neither_password_nor_plain_erp_token(sign_in, erp):
    password = erp.users["operator"].password
    sign_in()
    sign_in(username=password)

    rows = [*User.objects.all(), *UserSession.objects.all(), *SignInFailure.objects.all()]
    stored_text = serializers.serialize("json", rows)

    assert [secret for secret in [password, *erp.usernames_by_token] if secret in stored_text] == []


def test_debug_log_holds_no_secret(sign_in, erp, caplog):
    caplog.set_level(logging.DEBUG)
    erp.users["operator"].one_time_code = "one-time-secret"

    sign_in(password="mistyped-secret")
    token = sign_in(oneTimeCode="one-time-secret").json()["token"]

    secrets = ["-secret", erp.users["operator"].password, token, *erp.usernames_by_token]
    assert "signed in" in caplog.text
    assert [secret for secret in secrets if secret in caplog.text] == []
