from accounts.models import User, UserSession
from inventory.models import Warehouse
from messaging.models import DeviceRegistration


def register_device(session: UserSession, warehouse: Warehouse, push_token: str) -> None:
    """Replace the device's registration, also that of a user who signed out while offline."""
    DeviceRegistration.objects.update_or_create(
        tenant_id=warehouse.tenant_id,
        push_token=push_token,
        defaults={"session": session, "warehouse": warehouse},
    )
    session.registrations.exclude(push_token=push_token).delete()


def unregister_device(session: UserSession) -> None:
    session.registrations.all().delete()


def count_recipients(warehouse: Warehouse, sender: User) -> int:
    """Count the people other than `sender` who are now signed in at `warehouse`."""
    sessions = UserSession.objects.filter_active().filter(registrations__warehouse=warehouse)
    return warehouse.users.filter(id__in=sessions.values("user")).exclude(id=sender.id).count()
