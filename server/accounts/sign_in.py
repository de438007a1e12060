import logging

from django.contrib.auth import authenticate
from rest_framework_simplejwt.tokens import AccessToken

from accounts.erp_access import open_tenant_connector
from accounts.models import UserSession
from accounts.tenants import get_tenant
from erp.errors import InvalidCredentialsError

logger = logging.getLogger(__name__)


def start_session(
    tenant_host: str, username: str, password: str, one_time_code: str = ""
) -> UserSession:
    tenant = get_tenant(tenant_host)
    with open_tenant_connector(tenant) as connector:
        user = authenticate(
            tenant=tenant,
            connector=connector,
            username=username,
            password=password,
            one_time_code=one_time_code,
        )
    if user is None:
        raise InvalidCredentialsError("The username or the password is wrong.")
    session = UserSession(user=user)
    session.expires_at = session.created_at + AccessToken.lifetime
    session.erp_token = connector.session_token
    session.save(force_insert=True)
    logger.info("User %s of tenant %s signed in.", user.erp_id, tenant.host)
    return session
