from collections.abc import Sequence
from uuid import UUID

from erp.connectors.odoo.client import OdooClient
from erp.connectors.odoo.counts import CountSubmission
from erp.connectors.odoo.movements import find_bookings
from erp.connectors.odoo.references import TRANSFER_TYPE
from erp.connectors.odoo.rejections import Rejections
from erp.connectors.odoo.transfers import book_transfer
from erp.connectors.odoo.validation import LineValidator
from erp.errors import ErpError, OutcomeUnknownError
from erp.values import ErpBookingLine, ErpConfirmation, ErpRejection


def submit_bookings(
    client: OdooClient, submission_key: UUID, lines: Sequence[ErpBookingLine]
) -> dict[UUID, ErpConfirmation | ErpRejection]:
    """`client` must not have made a submission before."""
    try:
        rejections = book_lines(client, submission_key, lines)
        booked_lines = [line for line in lines if line.local_id not in rejections]
        confirmations = find_bookings(client, submission_key, booked_lines)
    except ErpError as error:
        if client.has_submitted:
            raise OutcomeUnknownError(f"Submission {submission_key} stopped: {error}") from error
        raise
    # Only its move proves that a line was booked.
    if len(confirmations) < len(booked_lines):
        raise OutcomeUnknownError(f"Odoo lacks a move of submission {submission_key}.")
    return {**rejections, **confirmations}


def book_lines(
    client: OdooClient, submission_key: UUID, lines: Sequence[ErpBookingLine]
) -> Rejections:
    validator = LineValidator(client, lines)
    rejections: Rejections = {}
    counts, transfers = [], []
    for line in lines:
        if rejection := validator.validate_line(line):
            rejections[line.local_id] = rejection
        elif line.type == TRANSFER_TYPE:
            transfers.append(line)
        else:
            counts.append(line)
    count_submission = CountSubmission(client, submission_key, validator.quants_by_item)
    rejections |= count_submission.book_lines(counts)
    for line in transfers:
        if rejection := book_transfer(client, line):
            rejections[line.local_id] = rejection
    return rejections
