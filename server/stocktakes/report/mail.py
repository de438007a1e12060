from collections.abc import Sequence
from io import BytesIO
from pathlib import PurePosixPath
from shutil import copyfileobj
from typing import TypedDict
from zipfile import ZIP_DEFLATED, ZipFile

from django.core.exceptions import ValidationError
from django.core.files.storage import default_storage
from django.core.mail import EmailMessage
from django.core.validators import validate_email

from inventory.models import Warehouse
from stocktakes.current_count import CurrentCount
from stocktakes.report.rows import ReportFormat, format_text, format_time
from stocktakes.report.texts import TEXTS_BY_LANGUAGE

# Django builds a mail in memory, in several copies.
MAX_UNCOMPRESSED_BYTES = 2 * 1024 * 1024


class ReportMail(TypedDict):
    subject: str
    body: str
    storage_name: str


def is_email_address(text: str) -> bool:
    try:
        validate_email(text)
    except ValidationError:
        return False
    return True


def build_report_mails(
    warehouse: Warehouse,
    count: CurrentCount,
    storage_names: Sequence[str],
    report_format: ReportFormat,
) -> list[ReportMail]:
    texts = TEXTS_BY_LANGUAGE[report_format["language"]]
    code = format_text(warehouse.code)
    subject = texts["subject"].format(warehouse=code)
    body = texts["body"].format(
        warehouse=code, started_at=format_time(count.started_at, report_format)
    )
    mail_count = len(storage_names)
    return [
        ReportMail(
            subject=subject if mail_count == 1 else f"{subject} ({number}/{mail_count})",
            body=body,
            storage_name=storage_name,
        )
        for number, storage_name in enumerate(storage_names, start=1)
    ]


def send_report_mail(recipient: str, mail: ReportMail) -> None:
    message = EmailMessage(mail["subject"], mail["body"], to=[recipient])
    message.attach(*_read_attachment(mail["storage_name"]))
    message.send()


def _read_attachment(storage_name: str) -> tuple[str, bytes, str]:
    """Return the attachment's file name, content and media type."""
    path = PurePosixPath(storage_name)
    with default_storage.open(storage_name) as file:
        if file.size <= MAX_UNCOMPRESSED_BYTES:
            return path.name, file.read(), "text/csv"
        content = BytesIO()
        with ZipFile(content, "w", ZIP_DEFLATED) as archive, archive.open(path.name, "w") as entry:
            copyfileobj(file, entry)
        return f"{path.stem}.zip", content.getvalue(), "application/zip"
