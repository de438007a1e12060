from datetime import timedelta
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.utils import timezone

from accounts.erp_access import open_tenant_connector
from accounts.tenants import get_tenant
from core.errors import ApiError
from erp.errors import ErpError

# An ERP can report its time in whole seconds, so the tolerance must exceed one second.
MAX_CLOCK_OFFSET = timedelta(seconds=2)


class Command(BaseCommand):
    help = "Check that a tenant's ERP is reachable and supported, and that its clock agrees."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("host", help="the host of a registered tenant")

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            with open_tenant_connector(get_tenant(options["host"])) as connector:
                requested_at = timezone.now()
                info = connector.get_server_info()
                responded_at = timezone.now()
        except (ApiError, ErpError) as error:
            raise CommandError(f"{error.code}: {error}") from error
        self.stdout.write(f"The ERP is reachable and supported: {info.product} {info.version}.")

        # The ERP read its clock at some time between the request and the response.
        offset = max(requested_at - info.current_time, info.current_time - responded_at)
        if offset > MAX_CLOCK_OFFSET:
            direction = "ahead of" if info.current_time > responded_at else "behind"
            raise CommandError(
                f"The ERP's clock is {offset.total_seconds():.0f} s {direction} this server's. "
                "Synchronize both with NTP."
            )
        self.stdout.write("The ERP's clock agrees with this server's.")
