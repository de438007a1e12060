from abc import ABC, abstractmethod
from collections.abc import Mapping
from decimal import Decimal
from uuid import uuid4

from erp.connector import ErpConnector
from erp.values import ErpBarcode, ErpBookingLine

TIMEOUT_SECONDS = 60


class ErpHarness(ABC):
    """Arranges and inspects an ERP under test, without its connector.

    The ERP may hold other data, also from earlier tests. Each test creates its own bins and
    items, with unique codes, in the warehouse `warehouse_id`.
    """

    connector_class: type[ErpConnector]
    locked_bin_code = "erp_rejected"
    host: str
    options: Mapping[str, str]
    warehouse_id: str

    @abstractmethod
    def get_credentials(self, role: str) -> tuple[str, str]:
        """Return the username and password of an "operator", "lead" or "office" user."""

    @abstractmethod
    def create_bin(self, code: str) -> str:
        """Create an empty bin and return its id."""

    @abstractmethod
    def create_item(
        self,
        number: str,
        description: str,
        unit: str,
        barcodes: tuple[ErpBarcode, ...],
        is_tracked: bool,
    ) -> str:
        """Create an item in "pcs" or "kg" and return its id."""

    @abstractmethod
    def rename_item(self, item_id: str, description: str) -> None: ...

    @abstractmethod
    def archive_item(self, item_id: str) -> None: ...

    @abstractmethod
    def archive_bin(self, bin_id: str) -> None:
        """Archive an empty bin."""

    @abstractmethod
    def lock_bin(self, bin_id: str) -> None:
        """Make the ERP refuse the operator's bookings into and out of the bin."""

    @abstractmethod
    def move_stock(self, bin_id: str, item_id: str, quantity_change: Decimal) -> None:
        """Record a receipt or a pick that is made outside the app."""

    @abstractmethod
    def get_quantity(self, bin_id: str, item_id: str) -> Decimal: ...

    @abstractmethod
    def count_movements(self, item_id: str) -> int:
        """Count the item's completed movements in all bins. A transfer is one."""

    @abstractmethod
    def expire_session(self, session_token: str) -> None: ...

    @abstractmethod
    def drop_submission_response(self) -> None:
        """Close the connection after the next call that books stock has committed."""

    def create_connector(self, session_token=""):
        return self.connector_class(self.host, self.options, TIMEOUT_SECONDS, session_token)

    def start_session(self, role):
        connector = self.create_connector()
        connector.authenticate_user(*self.get_credentials(role))
        return connector

    def build_line(self, bin_id, item_id, quantity, **fields):
        """Build a count that was validated against the current stock."""
        defaults = {
            "local_id": uuid4(),
            "type": "count",
            "warehouse_id": self.warehouse_id,
            "system_qty": self.get_quantity(bin_id, item_id),
        }
        return ErpBookingLine(
            bin_id=bin_id, item_id=item_id, quantity=Decimal(quantity), **defaults | fields
        )
