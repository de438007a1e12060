from typing import Any

from django.contrib.auth.backends import BaseBackend
from django.http import HttpRequest

from accounts.models import Tenant, User
from accounts.throttling import SignInThrottle
from accounts.users import import_user
from erp.connector import ErpConnector
from erp.errors import InvalidCredentialsError, PermissionDeniedError


class ErpBackend(BaseBackend):
    """Asks the ERP. On success, `connector` holds the token of the user's new ERP session."""

    def authenticate(self, request: HttpRequest | None, **credentials: Any) -> User | None:
        connector: ErpConnector = credentials["connector"]
        tenant: Tenant = credentials["tenant"]
        username: str = credentials["username"]
        try:
            with SignInThrottle(tenant, username).guard_attempt(connector.deadline):
                erp_user = connector.authenticate_user(
                    username, credentials["password"], credentials["one_time_code"]
                )
        except InvalidCredentialsError:
            return None
        if not erp_user.can_count:
            connector.end_session()
            raise PermissionDeniedError("The ERP user has no warehouse role.")
        return import_user(connector, tenant, erp_user)
