import re
from argparse import ArgumentTypeError
from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from accounts.models import Tenant
from accounts.tenants import normalize_host
from core.errors import BadRequestError
from erp.connectors import CONNECTOR_CLASSES

HOST_PATTERN = re.compile(r"[a-z0-9][a-z0-9._-]{0,252}(:[0-9]{1,5})?")


def parse_host(address: str) -> str:
    try:
        host = normalize_host(address)
    except BadRequestError as error:
        raise ArgumentTypeError(error.message) from error
    if not HOST_PATTERN.fullmatch(host):
        raise ArgumentTypeError(f"{address!r} is not a host name with an optional port.")
    return host


def parse_option(option: str) -> tuple[str, str]:
    key, _, value = option.partition("=")
    if not key or not value:
        raise ArgumentTypeError(f"{option!r} does not have the form KEY=VALUE.")
    return key, value


class Command(BaseCommand):
    help = "Register an ERP, or replace the connector and all options of a registered one."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("host", type=parse_host, help="the ERP address that users type")
        parser.add_argument("--connector", required=True, choices=sorted(CONNECTOR_CLASSES))
        parser.add_argument(
            "--option",
            action="append",
            default=[],
            type=parse_option,
            metavar="KEY=VALUE",
            help="an option of the connector, such as ca_file or database",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        tenant, is_new = Tenant.objects.update_or_create(
            host=options["host"],
            defaults={"connector": options["connector"], "options": dict(options["option"])},
        )
        self.stdout.write(f"{'Added' if is_new else 'Updated'} the tenant {tenant.host}.")
