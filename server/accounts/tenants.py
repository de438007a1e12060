import re

from accounts.models import Tenant
from core.errors import BadRequestError


def normalize_host(address: str) -> str:
    """Reduce an ERP address as typed to its host and port."""
    compact_address = re.sub(r"\s", "", address).lower().removeprefix("https://")
    if re.match(r"[a-z][a-z0-9+.-]*://", compact_address):
        raise BadRequestError("insecure_host", "The ERP address must use HTTPS.")
    return re.split(r"[/?#]", compact_address)[0].removesuffix(":443")


def get_tenant(address: str) -> Tenant:
    host = normalize_host(address)
    tenant = Tenant.objects.filter(host=host).first()
    if tenant is None:
        raise BadRequestError("unknown_tenant", f"No tenant has the host {host!r}.")
    return tenant
