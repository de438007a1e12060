"""The texts that identify and describe a booking in Odoo."""

from uuid import UUID

from erp.values import ErpBookingLine

TRANSFER_TYPE = "transfer"


def get_booking_key(submission_key: UUID, line: ErpBookingLine) -> str:
    """Return the key that the reference of the line's move contains.

    A transfer's key is in the name of its picking, which Odoo keeps unique. With `local_id` as
    that key, no second submission can create a second picking.
    """
    return str(line.local_id if line.type == TRANSFER_TYPE else submission_key)


def describe_booking(line: ErpBookingLine) -> str:
    """Return a single line of text such as "Tallybin correction: damage: Crushed box"."""
    parts = [f"Tallybin {line.type}", line.reason, " ".join(line.note.split())]
    return ": ".join(part for part in parts if part)
