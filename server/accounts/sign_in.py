from contextlib import suppress

from django.conf import settings
from django.contrib.auth import authenticate
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from accounts.erp_access import open_connector
from accounts.models import UserSession
from accounts.tenants import get_tenant
from accounts.users import import_user
from erp.connectors import CONNECTOR_CLASSES
from erp.errors import ErpError, InvalidCredentialsError


def start_session(
    tenant_host: str, username: str, password: str, one_time_code: str = ""
) -> UserSession:
    tenant = get_tenant(tenant_host)
    connector = CONNECTOR_CLASSES[tenant.connector](
        tenant.host, tenant.options, settings.ERP_TIMEOUT_SECONDS
    )
    user = authenticate(
        tenant=tenant,
        connector=connector,
        username=username,
        password=password,
        one_time_code=one_time_code,
    )
    if user is None:
        raise InvalidCredentialsError("The username or the password is wrong.")
    session = UserSession(user=user, expires_at=timezone.now() + AccessToken.lifetime)
    session.erp_token = connector.session_token
    session.save(force_insert=True)
    return session


def end_session(session: UserSession) -> None:
    UserSession.objects.filter(id=session.id).delete()
    with suppress(ErpError), open_connector(session) as connector:
        connector.end_session()


def refresh_permissions(session: UserSession) -> None:
    """Read the roles and warehouses of `session.user` from the ERP. Raises `ErpError`."""
    with open_connector(session) as connector:
        import_user(connector, session.user.tenant, connector.get_user())
    session.user.refresh_from_db(fields=["display_name", "email", "language", "is_lead"])
    UserSession.objects.filter(id=session.id).update(permissions_read_at=timezone.now())
