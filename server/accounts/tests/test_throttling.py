from datetime import timedelta

import pytest
from django.db.models import F

from accounts.models import SignInFailure, Tenant
from core.tests.helpers import run_in_threads

ODOO_LOCK_OUT_THRESHOLD = 10

# Inside a test transaction, pglock would roll back the failure that it sees raised.
pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def fail_sign_ins(sign_in):
    def post_wrong_passwords(username, attempt_count):
        for _ in range(attempt_count):
            sign_in(username, password="wrong")

    return post_wrong_passwords


def advance_time(minutes):
    SignInFailure.objects.update(created_at=F("created_at") - timedelta(minutes=minutes))


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 429)])
def test_five_failures_throttle_the_username(
    sign_in, fail_sign_ins, failure_count, expected_status
):
    fail_sign_ins("operator", failure_count)

    assert sign_in("operator").status_code == expected_status


def test_letter_case_and_spaces_do_not_make_another_username(sign_in, fail_sign_ins):
    for username in ["Operator", "OPERATOR", " operator ", "oper ator", "ｏperator"]:
        fail_sign_ins(username, 1)

    assert sign_in("operator").json()["code"] == "too_many_attempts"


def test_throttled_attempts_do_not_extend_the_10_minutes(sign_in, fail_sign_ins):
    fail_sign_ins("operator", 5)
    advance_time(9)
    fail_sign_ins("operator", 5)

    advance_time(1)

    assert sign_in("operator").status_code == 200


def test_sign_in_clears_the_failures_of_its_username(sign_in, fail_sign_ins):
    fail_sign_ins("operator", 4)
    sign_in("operator")

    fail_sign_ins("operator", 4)

    assert sign_in("operator").status_code == 200


def test_throttle_applies_to_one_username(sign_in, fail_sign_ins):
    fail_sign_ins("operator", 20)

    assert [sign_in(username).status_code for username in ["lead", "operator"]] == [200, 429]


def test_throttle_applies_to_one_tenant(sign_in, fail_sign_ins):
    fail_sign_ins("operator", 5)

    SignInFailure.objects.update(tenant=Tenant.objects.create(host="other.example.com"))

    assert sign_in("operator").status_code == 200


def test_erp_outage_counts_no_failure(sign_in, fail_sign_ins, erp):
    erp.fault_mode = "unavailable"
    fail_sign_ins("operator", 5)
    erp.fault_mode = "none"

    assert sign_in("operator").status_code == 200


def test_resending_the_password_does_not_allow_more_one_time_codes(sign_in, erp):
    erp.users["operator"].one_time_code = "123456"

    for _ in range(5):
        assert sign_in().json()["code"] == "one_time_code_required"
        sign_in(oneTimeCode="000000")

    assert sign_in(oneTimeCode="123456").status_code == 429


def test_simultaneous_attempts_do_not_exceed_the_limit(fail_sign_ins, erp):
    erp.latency_ms = 20

    run_in_threads(*[lambda: fail_sign_ins("operator", 1)] * 10)

    assert erp.requests.count("POST /auth/login") == 5


def test_one_person_trying_for_two_hours_stays_below_the_lock_out_of_odoo(fail_sign_ins, erp):
    for _ in range(12):
        fail_sign_ins("operator", 6)
        advance_time(10)

    assert erp.requests.count("POST /auth/login") < ODOO_LOCK_OUT_THRESHOLD


def test_misspelled_usernames_stay_below_the_lock_out_of_odoo(fail_sign_ins, erp):
    for username in ["m.lind", "mlind", "m_lind"]:
        fail_sign_ins(username, 5)

    assert erp.requests.count("POST /auth/login") < ODOO_LOCK_OUT_THRESHOLD


def test_backoff_of_others_leaves_a_colleague_a_second_attempt(sign_in, fail_sign_ins):
    fail_sign_ins("m.lind", 5)
    fail_sign_ins("operator", 5)

    fail_sign_ins("lead", 1)

    assert sign_in("lead").status_code == 200


def test_sign_in_of_a_colleague_ends_the_backoff(sign_in, fail_sign_ins):
    fail_sign_ins("m.lind", 5)
    fail_sign_ins("operator", 2)

    statuses = [sign_in(username).status_code for username in ["operator", "lead", "operator"]]

    assert statuses == [429, 200, 200]
