from collections.abc import Collection, Iterator, Sequence
from datetime import datetime
from uuid import UUID

from erp.connector import ErpConnector
from erp.connectors.odoo import items, locations, movements, quants, submissions, users, versions
from erp.connectors.odoo.client import OdooClient
from erp.values import (
    ErpBin,
    ErpBookingLine,
    ErpConfirmation,
    ErpItem,
    ErpMovement,
    ErpRejection,
    ErpServerInfo,
    ErpStock,
    ErpUser,
    ErpWarehouse,
)


class OdooConnector(ErpConnector):
    """Odoo 18 and 19, with nothing installed in Odoo. See docs/odoo.md."""

    def get_server_info(self) -> ErpServerInfo:
        return versions.get_server_info(OdooClient(self))

    def authenticate_user(self, username: str, password: str, one_time_code: str = "") -> ErpUser:
        users.start_session(OdooClient(self), username, password, one_time_code)
        return self.get_user()

    def get_user(self) -> ErpUser:
        return users.get_user(OdooClient(self))

    def end_session(self) -> None:
        OdooClient(self).call_route("/web/session/destroy")

    def list_warehouses(self) -> list[ErpWarehouse]:
        return locations.list_warehouses(OdooClient(self))

    def list_bins(self, warehouse_id: str) -> list[ErpBin]:
        return locations.list_bins(OdooClient(self), warehouse_id)

    def list_items(
        self, changed_since: datetime | None = None, item_ids: Collection[str] | None = None
    ) -> Iterator[ErpItem]:
        return items.list_items(OdooClient(self), changed_since, item_ids)

    def list_stock(
        self, warehouse_id: str, bin_ids: Collection[str] | None = None
    ) -> Iterator[ErpStock]:
        return quants.list_stock(OdooClient(self), warehouse_id, bin_ids)

    def list_movements(
        self, bin_id: str, item_ids: Collection[str], since: datetime
    ) -> list[ErpMovement]:
        return movements.list_movements(OdooClient(self), bin_id, item_ids, since)

    def submit_bookings(
        self, submission_key: UUID, lines: Sequence[ErpBookingLine]
    ) -> dict[UUID, ErpConfirmation | ErpRejection]:
        return submissions.submit_bookings(OdooClient(self), submission_key, lines)

    def find_bookings(
        self, submission_key: UUID, lines: Sequence[ErpBookingLine]
    ) -> dict[UUID, ErpConfirmation]:
        return movements.find_bookings(OdooClient(self), submission_key, lines)
