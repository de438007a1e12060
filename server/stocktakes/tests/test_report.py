import codecs
import csv
import re
from datetime import UTC, datetime
from io import BytesIO
from smtplib import SMTPServerDisconnected
from unittest.mock import ANY, patch
from zipfile import ZipFile

import pytest
from django.core.mail import EmailMessage
from kombu.exceptions import OperationalError

from accounts.models import User
from bookings.models import Booking
from bookings.tests.helpers import build_correction, build_count, build_transfer
from core.tests.helpers import get_error
from inventory.models import Item
from stocktakes.models import Stocktake
from stocktakes.tasks import create_report
from stocktakes.tests.helpers import (
    book_lines,
    confirm_empty_bin,
    insert_shortages,
    request_report,
    start_count,
)

pytestmark = pytest.mark.usefixtures("run_report_tasks")


def read_attachment(mail):
    return mail.message().get_payload(1).get_payload(decode=True)


def read_rows(mail, delimiter=","):
    lines = read_attachment(mail).decode("utf-8-sig").splitlines()
    return list(csv.reader(lines, delimiter=delimiter))


@pytest.fixture
def get_mail(lead_client, mailoutbox):
    def request_mail(**fields):
        assert request_report(lead_client, **fields).status_code == 202
        return mailoutbox[-1]

    return request_mail


def test_report_goes_to_the_address_in_the_erp(get_mail):
    assert get_mail().to == ["t.reyes@example.com"]


def test_attachment_starts_with_a_byte_order_mark(get_mail):
    assert read_attachment(get_mail()).startswith(codecs.BOM_UTF8 + b"Bin,Item,")


def test_report_lists_counts_and_corrections_but_no_transfer(api_client, erp, get_mail):
    for line in (build_count(100), build_correction(100, 98, note="Wet"), build_transfer()):
        book_lines(api_client, line)

    line = ["B-07", "1001", "Hex bolt M8 × 40, zinc", "pcs"]
    assert read_rows(get_mail())[1:] == [
        [*line, "120", "100", "-20", "", "", "M. Lind", ANY, erp.movements[0].reference],
        [*line, "100", "98", "-2", "Damage", "Wet", "M. Lind", ANY, erp.movements[1].reference],
    ]


def test_report_lists_confirmed_empty_bins(api_client, get_mail):
    confirm_empty_bin(api_client)

    expected_row = ["D-12", "", "", "", "0", "0", "0", "Confirmed empty", "", "M. Lind", ANY, ""]
    assert read_rows(get_mail())[1:] == [expected_row]


def test_german_report_has_semicolons_and_decimal_commas(api_client, get_mail):
    book_lines(api_client, build_count(247.5, itemId="item-1014"))

    header, row = read_rows(get_mail(language="de", decimalSign=","), delimiter=";")

    assert (header[6], row[6]) == ("Differenz", "-2,5")


def test_times_carry_the_zone(lead_client, get_mail):
    start_count(lead_client)
    book_lines(lead_client, build_count())
    Stocktake.objects.update(started_at=datetime(2020, 1, 8, tzinfo=UTC))
    Booking.objects.update(submitted_at=datetime(2020, 1, 8, 7, 30, tzinfo=UTC))

    assert read_rows(get_mail(utcOffsetMinutes=60))[1][10] == "2020-01-08 08:30:00+01:00"


def test_item_number_keeps_its_leading_zeros(api_client, get_mail):
    book_lines(api_client, build_count())
    Item.objects.update(number="00123")

    assert read_rows(get_mail())[1][1] == "00123"


@pytest.mark.parametrize("delimiter", [",", ";"])
@pytest.mark.parametrize(
    "note", ["=1+1", "+A1", "-A1", "@SUM(A1)", "\t=1+1", " =1+1", "a;=1+1", 'a;"=1+1', "a\r=1+1"]
)
def test_no_cell_starts_a_formula(warehouse, get_mail, note, delimiter):
    insert_shortages(warehouse, line_count=1)
    Booking.objects.update(note=note, system_qty=0)

    cells = [cell for row in read_rows(get_mail(), delimiter) for cell in row]

    assert not [cell for cell in cells if cell.startswith(("=", "+", "-", "@", "\t"))]


def test_stored_file_has_an_unguessable_name(get_mail, tmp_path):
    get_mail()

    [path] = tmp_path.rglob("*.csv")
    assert re.fullmatch(r"[0-9a-f]{32}", path.parent.name)


def test_large_attachment_is_compressed(get_mail, tmp_path, monkeypatch):
    monkeypatch.setattr("stocktakes.report.mail.MAX_UNCOMPRESSED_BYTES", 10)

    archive = ZipFile(BytesIO(read_attachment(get_mail())))

    [path] = tmp_path.rglob("*.csv")
    assert archive.read(path.name) == path.read_bytes()


def test_long_report_is_split_into_mails(warehouse, get_mail, mailoutbox, monkeypatch):
    monkeypatch.setattr("stocktakes.report.files.MAX_ROWS_PER_FILE", 2)
    insert_shortages(warehouse, line_count=5)

    get_mail()

    assert [len(read_rows(mail)[1:]) for mail in mailoutbox] == [2, 2, 1]


def test_report_covers_the_count_that_was_current_at_the_request(lead_client, mailoutbox):
    book_lines(lead_client, build_count())
    with patch.object(create_report, "apply_async") as enqueue_report:
        request_report(lead_client)
    start_count(lead_client)

    create_report(*enqueue_report.call_args.args[0])

    assert len(read_rows(mailoutbox[0])[1:]) == 1


def test_delayed_report_has_no_row_of_the_next_count(lead_client, mailoutbox):
    with patch.object(create_report, "apply_async") as enqueue_report:
        request_report(lead_client)
    start_count(lead_client)
    book_lines(lead_client, build_count())
    confirm_empty_bin(lead_client)

    create_report(*enqueue_report.call_args.args[0])

    assert read_rows(mailoutbox[0])[1:] == []


def test_failed_mail_is_retried(lead_client):
    with patch.object(EmailMessage, "send", side_effect=[SMTPServerDisconnected, 1]) as send_mail:
        request_report(lead_client)

    assert send_mail.call_count == 2


@pytest.mark.parametrize("email", ["", "not an address"])
def test_lead_without_an_address_is_told(create_api_client, erp, email):
    erp.users["lead"].email = email

    assert get_error(request_report(create_api_client("lead"))) == (400, "email_missing")


def test_address_added_after_the_sign_in_is_used(get_mail):
    User.objects.update(email="")

    assert get_mail().to == ["t.reyes@example.com"]


def test_unavailable_queue_is_reported(lead_client):
    with patch.object(create_report, "apply_async", side_effect=OperationalError):
        assert get_error(request_report(lead_client)) == (503, "report_unavailable")


@pytest.mark.parametrize("line_count", [2, 200])
@pytest.mark.full_seed
def test_query_count_is_fixed(warehouse, get_mail, django_assert_num_queries, line_count):
    insert_shortages(warehouse, line_count)

    with django_assert_num_queries(6):
        get_mail()
