from datetime import datetime

from celery import shared_task
from django.db import OperationalError
from django.utils import timezone

from inventory.models import Warehouse
from messaging.broadcast import broadcast_event
from messaging.change_buffer import pop_changes
from messaging.events import build_bins_changed_event
from stocktakes.bin_statuses import get_bin_statuses
from stocktakes.current_count import get_current_count
from stocktakes.models import BinPresence
from stocktakes.report.files import save_report_files
from stocktakes.report.mail import ReportMail, build_report_mails, send_report_mail
from stocktakes.report.rows import ReportFormat

# With pauses that double up to ten minutes, the retries span about an hour.
FIRST_RETRY_DELAY_SECONDS = 15
MAX_REPORT_RETRIES = 15


@shared_task
def broadcast_bin_changes(warehouse_id: int) -> None:
    item_ids_by_bin_id = pop_changes(warehouse_id)
    if item_ids_by_bin_id:
        event = build_bins_changed_event(
            {bin_id: item_ids for bin_id, item_ids in item_ids_by_bin_id.items() if item_ids}
        )
        statuses = get_bin_statuses(warehouse_id, item_ids_by_bin_id.keys())
        broadcast_event(warehouse_id, event | {"statuses": statuses})


@shared_task
def broadcast_count_start(warehouse_id: int) -> None:
    broadcast_event(warehouse_id, {"type": "countStarted"})


@shared_task
def purge_expired_presences() -> None:
    BinPresence.objects.filter(expires_at__lt=timezone.now()).delete()


@shared_task(
    autoretry_for=(OSError, OperationalError),
    retry_backoff=FIRST_RETRY_DELAY_SECONDS,
    max_retries=MAX_REPORT_RETRIES,
    acks_late=True,
)
def create_report(
    warehouse_id: int, requested_at: datetime, recipient: str, report_format: ReportFormat
) -> None:
    warehouse = Warehouse.objects.get(id=warehouse_id)
    # A lead often starts the next count right after requesting the report.
    count = get_current_count(warehouse_id, requested_at)
    storage_names = save_report_files(warehouse, count, report_format)
    for mail in build_report_mails(warehouse, count, storage_names, report_format):
        mail_report.delay(recipient, mail)


# Every error of smtplib is an OSError.
@shared_task(
    autoretry_for=(OSError,),
    retry_backoff=FIRST_RETRY_DELAY_SECONDS,
    max_retries=MAX_REPORT_RETRIES,
    acks_late=True,
)
def mail_report(recipient: str, mail: ReportMail) -> None:
    send_report_mail(recipient, mail)
