from datetime import timedelta

import pytest
from django.db.models import F

from accounts.models import UserSession

# This endpoint needs the warehouse and does not call the ERP.
MESSAGES_PATH = "/messages?warehouseId=warehouse-W01"


def advance_time(minutes):
    UserSession.objects.update(
        permissions_read_at=F("permissions_read_at") - timedelta(minutes=minutes),
        permissions_retry_at=F("permissions_retry_at") - timedelta(minutes=minutes),
    )


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 403)])
def test_withdrawn_warehouse_is_refused_after_15_minutes(api_client, erp, minutes, expected_status):
    erp.users["operator"].warehouse_codes = []

    advance_time(minutes)

    assert api_client.get(MESSAGES_PATH).status_code == expected_status


def test_withdrawn_lead_role_applies_to_the_request_that_reads_it(lead_client, erp):
    erp.users["lead"].roles = ["operator"]
    advance_time(15)

    response = lead_client.post("/messages", {"warehouseId": "warehouse-W01", "text": "Recount"})

    assert response.json()["code"] == "lead_required"


def test_withdrawn_warehouse_role_expires_every_session_of_the_user(create_api_client, erp):
    clients = [create_api_client("operator")]
    advance_time(15)
    clients.append(create_api_client("operator"))
    erp.users["operator"].roles = []

    codes = [client.get(MESSAGES_PATH).json()["code"] for client in clients]

    assert codes == ["session_expired", "session_expired"]


def test_ended_erp_session_is_noticed_after_15_minutes(api_client, erp):
    erp.fault_mode = "expired_session"

    advance_time(15)

    assert api_client.get(MESSAGES_PATH).status_code == 401


def test_refreshed_permissions_last_another_15_minutes(api_client, erp):
    advance_time(15)
    api_client.get(MESSAGES_PATH)

    advance_time(14)
    api_client.get(MESSAGES_PATH)

    assert erp.requests.count("GET /auth/user") == 1


def test_erp_outage_keeps_the_permissions(api_client, erp):
    erp.fault_mode = "unavailable"

    advance_time(15)

    assert api_client.get(MESSAGES_PATH).status_code == 200


@pytest.mark.parametrize(("minutes", "expected_count"), [(0, 1), (1, 2)])
def test_failed_refresh_is_repeated_after_a_minute(api_client, erp, minutes, expected_count):
    erp.fault_mode = "unavailable"
    advance_time(15)
    api_client.get(MESSAGES_PATH)

    advance_time(minutes)
    api_client.get(MESSAGES_PATH)

    assert erp.requests.count("GET /auth/user") == expected_count
