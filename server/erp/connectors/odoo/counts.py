"""Books counts and corrections through Odoo's inventory adjustment wizard.

The wizard books all its lines or none, and does nothing when it is repeated.
`stock.quant.action_apply_inventory` is no substitute: repeated, it zeroes the stock in Odoo 19.
"""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from erp.connectors.odoo.client import OdooClient, Record, select_fields
from erp.connectors.odoo.conversions import parse_quantity
from erp.connectors.odoo.errors import MissingRecordError, RefusedError
from erp.connectors.odoo.protocol import Command, get_dialog_model
from erp.connectors.odoo.quants import sum_quants
from erp.connectors.odoo.references import describe_booking
from erp.connectors.odoo.rejections import (
    CONFIRMATION_REQUIRED,
    DEFERRED,
    STALE_STOCK,
    Rejections,
    build_error_rejection,
    reject_lines,
)
from erp.errors import PermissionDeniedError
from erp.values import ErpBookingLine, ErpRejection

WIZARD_MODEL = "stock.inventory.adjustment.name"
CONFLICT_DIALOG_MODEL = "stock.inventory.conflict"
# Isolating one refused line among 200 takes 8 splits. Without a limit, a bin in which Odoo
# refuses every line would take 199, and time out instead of being rejected.
MAX_SPLIT_COUNT = 16


@dataclass
class CountSubmission:
    client: OdooClient
    submission_key: UUID
    quants_by_item: Mapping[str, list[Record]]
    split_count: int = 0

    def book_lines(self, lines: Sequence[ErpBookingLine]) -> Rejections:
        """Book `lines`, and return the rejections of those that were not booked."""
        # A wizard has one reference, so each reason and note needs a batch of its own.
        batches = defaultdict(list)
        for line in lines:
            batches[describe_booking(line)].append(line)
        rejections: Rejections = {}
        for batch in batches.values():
            rejections |= self.book_batch(batch)
        return rejections

    def book_batch(self, lines: Sequence[ErpBookingLine]) -> Rejections:
        """Odoo does not name the line that it refuses, so a refused batch is bisected."""
        if self.client.should_defer_lines():
            return reject_lines(lines, DEFERRED)
        try:
            rejection = self.run_wizard(lines)
        except MissingRecordError:
            # Odoo deletes empty and duplicate quants at any time.
            rejection = STALE_STOCK
        except (RefusedError, PermissionDeniedError) as error:
            can_split = self.split_count < MAX_SPLIT_COUNT and not self.client.is_near_deadline()
            if len(lines) > 1 and can_split:
                self.split_count += 1
                middle = len(lines) // 2
                return self.book_batch(lines[:middle]) | self.book_batch(lines[middle:])
            rejection = build_error_rejection(error)
        return reject_lines(lines, rejection) if rejection else {}

    def run_wizard(self, lines: Sequence[ErpBookingLine]) -> ErpRejection | None:
        wizard = self.stage_lines(lines)
        try:
            rejection = self.apply_wizard(wizard, lines)
        except (RefusedError, PermissionDeniedError):
            self.clear_wizard(wizard)
            raise
        if rejection:
            self.clear_wizard(wizard)
        return rejection

    def stage_lines(self, lines: Sequence[ErpBookingLine]) -> Record:
        """Enter the counts, and return the wizard with the differences that it would book."""
        values = {
            "inventory_adjustment_name": f"{describe_booking(lines[0])} [{self.submission_key}]",
            "quant_ids": [command for line in lines for command in self.build_commands(line)],
        }
        fields = select_fields(quant_ids=select_fields("product_id", "inventory_diff_quantity"))
        wizards: list[Record] = self.client.call_method(
            WIZARD_MODEL, "web_save", [], values, fields, context={"inventory_mode": True}
        )
        return wizards[0]

    def build_commands(self, line: ErpBookingLine) -> list[tuple[object, ...]]:
        """Stage the whole difference on one quant, so that a line makes exactly one move."""
        difference = self.calculate_difference(line)
        for quant in self.quants_by_item[line.item_id]:
            if not (quant["lot_id"] or quant["package_id"] or quant["owner_id"]):
                values = {"inventory_quantity": quant["quantity"] + difference}
                return [(Command.LINK, quant["id"]), (Command.UPDATE, quant["id"], values)]
        values = {
            "location_id": int(line.bin_id),
            "product_id": int(line.item_id),
            "inventory_quantity": difference,
        }
        return [(Command.CREATE, 0, values)]

    def apply_wizard(self, wizard: Record, lines: Sequence[ErpBookingLine]) -> ErpRejection | None:
        # A movement before staging changes a difference. One after staging opens Odoo's dialog.
        staged_differences = {
            str(quant["product_id"]): parse_quantity(quant["inventory_diff_quantity"])
            for quant in wizard["quant_ids"]
        }
        expected_differences = {
            line.item_id: parse_quantity(self.calculate_difference(line)) for line in lines
        }
        if staged_differences != expected_differences:
            return STALE_STOCK
        result = self.client.call_method(
            WIZARD_MODEL, "action_apply", [wizard["id"]], is_submission=True
        )
        dialog_model = get_dialog_model(result)
        if dialog_model is None:
            return None
        return STALE_STOCK if dialog_model == CONFLICT_DIALOG_MODEL else CONFIRMATION_REQUIRED

    def clear_wizard(self, wizard: Record) -> None:
        """Remove the staged counts, which "Apply All" in Odoo would otherwise book later."""
        quant_ids = [quant["id"] for quant in wizard["quant_ids"]]
        self.client.call_method("stock.quant", "action_clear_inventory_quantity", quant_ids)

    def calculate_difference(self, line: ErpBookingLine) -> float:
        return float(line.quantity) - sum_quants(self.quants_by_item[line.item_id])
