import time
from abc import ABC, abstractmethod
from collections.abc import Collection, Iterator, Mapping, Sequence
from datetime import datetime
from uuid import UUID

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


class ErpConnector(ABC):
    """One user's access to one ERP, for one request or task.

    All calls of an instance together end within `timeout_seconds`. Any call can replace
    `session_token`, and can raise `UnavailableError`, `SessionExpiredError` or
    `PermissionDeniedError`.
    """

    def __init__(
        self,
        host: str,
        options: Mapping[str, str],
        timeout_seconds: float,
        session_token: str = "",
    ) -> None:
        self.host = host
        self.options = options
        self.deadline = time.monotonic() + timeout_seconds
        self.session_token = session_token

    @abstractmethod
    def get_server_info(self) -> ErpServerInfo:
        """Identify the ERP without a session. Raises `UnsupportedVersionError`."""

    @abstractmethod
    def authenticate_user(self, username: str, password: str, one_time_code: str = "") -> ErpUser:
        """Start an ERP session and set `session_token`."""

    @abstractmethod
    def get_user(self) -> ErpUser:
        """Read the current roles of the session's user."""

    @abstractmethod
    def end_session(self) -> None:
        """Invalidate `session_token` in the ERP."""

    @abstractmethod
    def list_warehouses(self) -> list[ErpWarehouse]:
        """List the warehouses that the user may book into."""

    @abstractmethod
    def list_bins(self, warehouse_id: str) -> list[ErpBin]:
        """List the bins of `warehouse_id` that are not archived."""

    @abstractmethod
    def list_items(
        self, changed_since: datetime | None = None, item_ids: Collection[str] | None = None
    ) -> Iterator[ErpItem]:
        """Iterate over the items that match both filters, archived ones included."""

    @abstractmethod
    def list_stock(
        self, warehouse_id: str, bin_ids: Collection[str] | None = None
    ) -> Iterator[ErpStock]:
        """Iterate over the non-zero stock of `bin_ids`, or of all bins, once per bin and item."""

    @abstractmethod
    def list_movements(
        self, bin_id: str, item_ids: Collection[str], since: datetime
    ) -> list[ErpMovement]:
        """List the movements from `since` on, oldest first. A count without a change is one."""

    @abstractmethod
    def submit_bookings(
        self, submission_key: UUID, lines: Sequence[ErpBookingLine]
    ) -> dict[UUID, ErpConfirmation | ErpRejection]:
        """Book `lines` and return each line's result by `local_id`.

        `lines` have one `bin_id` and distinct items. Raises `OutcomeUnknownError` if any line may
        have been booked without a result. Every other error means that nothing was booked.
        """

    @abstractmethod
    def find_bookings(
        self, submission_key: UUID, lines: Sequence[ErpBookingLine]
    ) -> dict[UUID, ErpConfirmation]:
        """Return, by `local_id`, those `lines` that `submission_key` booked. Never books."""
