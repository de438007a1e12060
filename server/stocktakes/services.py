from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from kombu.exceptions import OperationalError

from accounts.models import User, UserSession
from accounts.sign_in import refresh_permissions
from core.errors import BadRequestError, NotFoundError, ServiceUnavailableError
from core.queueing import enqueue_after_commit
from erp.errors import UnavailableError
from inventory.models import Bin, Warehouse
from messaging.live_updates import announce_presence_change, announce_status_change
from messaging.messages import post_message
from stocktakes.current_count import get_current_count
from stocktakes.models import (
    BinPresence,
    BinSummary,
    EmptyBinConfirmation,
    RecountRequest,
    Stocktake,
)
from stocktakes.report.mail import is_email_address
from stocktakes.report.rows import ReportFormat
from stocktakes.summaries import lock_summaries, reset_summaries
from stocktakes.tasks import broadcast_count_start, create_report

# Must exceed twice RENEWAL_INTERVAL_MS in src/store/binStatus/presenceSagas.js.
PRESENCE_LIFETIME = timedelta(seconds=150)


def start_count(lead: User, warehouse: Warehouse) -> None:
    with lock_summaries(warehouse.id):
        Stocktake.objects.create(warehouse=warehouse, started_by=lead)
        reset_summaries(warehouse.id)
    enqueue_after_commit(broadcast_count_start, warehouse.id)


def confirm_empty_bin(user: User, stock_bin: Bin, as_of: datetime) -> None:
    """Record that `stock_bin` was empty. It applies only to a count that started by `as_of`."""
    with lock_summaries(stock_bin.warehouse_id):
        EmptyBinConfirmation.objects.get_or_create(
            bin=stock_bin, as_of=min(as_of, timezone.now()), defaults={"confirmed_by": user}
        )
        BinSummary.objects.filter(bin=stock_bin).delete()
    announce_status_change(stock_bin)


@transaction.atomic
def request_recount(lead: User, warehouse: Warehouse, count_id: UUID, text: str) -> None:
    """Flag the line of the count `count_id` and send `text`, once per count."""
    counts = get_current_count(warehouse.id).filter_counts()
    count = counts.filter(tenant_id=warehouse.tenant_id, local_id=count_id).first()
    if count is None or counts.filter(bin=count.bin, item=count.item, id__gt=count.id).exists():
        raise NotFoundError(
            "count_outdated", f"countId {count_id} is not a line's latest in the current count."
        )
    _, is_new = RecountRequest.objects.get_or_create(count=count, defaults={"requested_by": lead})
    if is_new:
        post_message(lead, warehouse, text, count.bin)
        announce_status_change(count.bin)


@transaction.atomic
def save_presence(session: UserSession, stock_bin: Bin) -> None:
    announce_presence_change(session.id)
    BinPresence.objects.update_or_create(
        session=session,
        defaults={"bin": stock_bin, "expires_at": timezone.now() + PRESENCE_LIFETIME},
    )
    announce_status_change(stock_bin)


@transaction.atomic
def delete_presence(session: UserSession) -> None:
    announce_presence_change(session.id)
    BinPresence.objects.filter(session=session).delete()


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
