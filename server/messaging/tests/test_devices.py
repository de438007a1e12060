import pytest
from django.utils import timezone

from accounts.models import UserSession
from messaging.devices import register_device
from messaging.models import DeviceRegistration
from messaging.tasks import purge_stale_registrations


def put_device(client, warehouse, push_token="device-1"):
    return client.put("/devices", {"warehouseId": warehouse.erp_id, "pushToken": push_token})


def expire_session(session):
    UserSession.objects.filter(id=session.id).update(expires_at=timezone.now())


@pytest.mark.parametrize(
    ("registrations", "expected_count"),
    [
        pytest.param([("operator", "device-1"), ("operator2", "device-2")], 2, id="two_people"),
        pytest.param([("operator", "device-1"), ("lead", "device-2")], 1, id="without_the_sender"),
        pytest.param([("operator", "device-1"), ("operator", "device-2")], 1, id="two_devices"),
        pytest.param([("operator", "device-1"), ("operator2", "device-1")], 1, id="shared_device"),
    ],
)
def test_recipient_count(create_api_client, send_message, warehouse, registrations, expected_count):
    for username, push_token in registrations:
        put_device(create_api_client(username), warehouse, push_token)

    assert send_message().json()["recipientCount"] == expected_count


@pytest.mark.parametrize(("method", "path"), [("DELETE", "/devices"), ("POST", "/auth/logout")])
def test_request_ends_the_registration(api_client, warehouse, method, path):
    assert put_device(api_client, warehouse).status_code == 204

    api_client.generic(method, path)

    assert not DeviceRegistration.objects.exists()


def test_expired_session_is_no_recipient(session, warehouse, send_message):
    register_device(session, warehouse, "device-1")

    expire_session(session)

    assert send_message().json()["recipientCount"] == 0


def test_user_without_the_warehouse_is_no_recipient(session, warehouse, send_message):
    register_device(session, warehouse, "device-1")

    session.user.warehouses.clear()

    assert send_message().json()["recipientCount"] == 0


def test_device_that_changed_warehouse_is_no_recipient(
    session, warehouse, other_warehouse, send_message
):
    register_device(session, warehouse, "device-1")

    register_device(session, other_warehouse, "device-1")

    assert send_message().json()["recipientCount"] == 0


def test_session_has_one_registration(api_client, warehouse):
    put_device(api_client, warehouse, "device-1")
    put_device(api_client, warehouse, "device-2")

    assert DeviceRegistration.objects.get().push_token == "device-2"


def test_unassigned_warehouse_is_forbidden(api_client, other_warehouse):
    assert put_device(api_client, other_warehouse).status_code == 403


def test_purge_keeps_only_registrations_of_active_sessions(session, lead_session, warehouse):
    register_device(session, warehouse, "device-1")
    register_device(lead_session, warehouse, "device-2")
    expire_session(session)

    purge_stale_registrations()

    assert DeviceRegistration.objects.get().push_token == "device-2"
