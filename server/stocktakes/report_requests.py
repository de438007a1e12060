from contextlib import suppress

from django.utils import timezone
from kombu.exceptions import OperationalError

from accounts.models import UserSession
from accounts.permission_refresh import refresh_permissions
from core.errors import BadRequestError, ServiceUnavailableError
from erp.errors import UnavailableError
from inventory.models import Warehouse
from stocktakes.report.mail import is_email_address
from stocktakes.report.rows import ReportFormat
from stocktakes.tasks import create_report


def request_report(session: UserSession, warehouse: Warehouse, report_format: ReportFormat) -> str:
    """Start the job that mails the report. Returns the recipient's address."""
    if not is_email_address(session.user.email):
        # The lead may have just entered the address in the ERP.
        with suppress(UnavailableError):
            refresh_permissions(session)
    recipient = session.user.email
    if not is_email_address(recipient):
        raise BadRequestError("email_missing", "The user has no valid email address in the ERP.")
    try:
        create_report.apply_async(
            (warehouse.id, timezone.now(), recipient, report_format), retry=False
        )
    except OperationalError as error:
        raise ServiceUnavailableError(
            "report_unavailable", "The job queue is unavailable."
        ) from error
    return recipient
