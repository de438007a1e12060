"""Conventions of Odoo's API for writing records and pressing buttons."""

from enum import IntEnum
from typing import Any


class Command(IntEnum):
    """The first element of a tuple that changes a list of linked records."""

    CREATE = 0
    UPDATE = 1
    LINK = 4


def get_dialog_model(result: Any) -> str | None:
    """Return the model of the dialog that a button method opened instead of booking, if any.

    A method that has booked can return another kind of action, such as a report to print.
    """
    match result:
        case {"type": "ir.actions.act_window", "target": "new", "res_model": str(model)}:
            return model
    return None
