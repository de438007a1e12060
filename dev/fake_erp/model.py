import threading
from collections import defaultdict
from collections.abc import Callable
from decimal import Decimal
from typing import Any

from dev.fake_erp.records import Bin, Item, Movement, User, Warehouse, get_current_time

FAULT_MODES = ("none", "unavailable", "drop_response", "late_commit", "expired_session")


class FakeErp:
    """The stand-in's state. `users` is keyed by username, and the other records by id."""

    def __init__(
        self, load_seed: Callable[["FakeErp"], None], late_commit_seconds: float | None = None
    ) -> None:
        """Without `late_commit_seconds`, only `commit_late_submissions` commits a late one."""
        self.lock = threading.RLock()
        self.load_seed = load_seed
        self.default_late_commit_seconds = late_commit_seconds
        self.usernames_by_token: dict[str, str] = {}
        # A reset keeps counting, so that a reference never names two movements.
        self.last_movement_number = 0
        # A reset keeps these, so that the server can resolve the outcomes that it still lacks.
        self.results_by_submission_key: dict[str, list[dict[str, Any]]] = {}
        self.reset_data()

    def reset_data(self) -> None:
        """Restore the seed and the default options. Sessions stay valid."""
        self.users: dict[str, User] = {}
        self.warehouses: dict[str, Warehouse] = {}
        self.bins: dict[str, Bin] = {}
        self.items: dict[str, Item] = {}
        self.stock: dict[str, dict[str, Decimal]] = defaultdict(dict)
        self.movements: list[Movement] = []
        self.movements_by_bin_and_item: dict[tuple[str, str], list[Movement]] = defaultdict(list)
        self.references_by_local_id: dict[str, str] = {}
        self.late_submissions: list[Callable[[], object]] = []
        self.requests: list[str] = []
        self.fault_mode = "none"
        self.deduplicates = True
        self.latency_ms = 0.0
        self.late_commit_seconds = self.default_late_commit_seconds
        self.load_seed(self)

    @property
    def fault_mode(self) -> str:
        return self._fault_mode

    @fault_mode.setter
    def fault_mode(self, mode: str) -> None:
        if mode not in FAULT_MODES:
            raise ValueError(f"mode must be one of {', '.join(FAULT_MODES)}, got {mode!r}.")
        self._fault_mode = mode
        self.expired_tokens = set(self.usernames_by_token) if mode == "expired_session" else set()

    def get_warehouse_id(self, warehouse_code: str) -> str:
        return f"warehouse-{warehouse_code}"

    def get_bin_id(self, bin_code: str) -> str:
        return f"bin-{bin_code}"

    def get_item_id(self, item_number: str) -> str:
        return f"item-{item_number}"

    def get_bin(self, bin_code: str) -> Bin:
        return self.bins[self.get_bin_id(bin_code)]

    def get_item(self, item_number: str) -> Item:
        return self.items[self.get_item_id(item_number)]

    def get_quantity(self, bin_code: str, item_number: str) -> Decimal:
        return self.get_stock(self.get_bin(bin_code).id, self.get_item(item_number).id)

    def get_stock(self, bin_id: str, item_id: str) -> Decimal:
        return self.stock[bin_id].get(item_id, Decimal(0))

    def add_user(self, username: str, **fields: Any) -> None:
        self.users[username] = User(f"user-{username}", username, **fields)

    def add_bin(self, warehouse_code: str, bin_code: str, **fields: Any) -> Bin:
        bin_id = self.get_bin_id(bin_code)
        self.bins[bin_id] = Bin(bin_id, self.get_warehouse_id(warehouse_code), bin_code, **fields)
        return self.bins[bin_id]

    def add_item(self, item_number: str, description: str, **fields: Any) -> Item:
        item_id = self.get_item_id(item_number)
        self.items[item_id] = Item(item_id, item_number, description, **fields)
        return self.items[item_id]

    def update_item(self, item_number: str, **fields: Any) -> None:
        for name, value in {"changed_at": get_current_time(), **fields}.items():
            setattr(self.get_item(item_number), name, value)

    def set_bin_lock(self, bin_code: str, is_locked: bool) -> None:
        self.get_bin(bin_code).is_locked = is_locked

    def add_movement(
        self,
        bin_code: str,
        item_number: str,
        quantity_change: Decimal | float,
        is_count: bool = False,
    ) -> Movement:
        """Record a movement made outside the app."""
        return self.record_movement(
            self.get_bin(bin_code).id,
            self.get_item(item_number).id,
            Decimal(str(quantity_change)),
            type="count" if is_count else "pick" if quantity_change < 0 else "receipt",
        )

    def record_movement(
        self, bin_id: str, item_id: str, quantity_change: Decimal, **fields: Any
    ) -> Movement:
        with self.lock:
            self.last_movement_number += 1
            movement = Movement(
                reference=f"MV-{self.last_movement_number:06}",
                bin_id=bin_id,
                item_id=item_id,
                quantity_change=quantity_change,
                quantity=self.get_stock(bin_id, item_id) + quantity_change,
                **fields,
            )
            self.apply_movement(movement)
            return movement

    def apply_movement(self, movement: Movement) -> None:
        changes_by_bin_id = {movement.bin_id: movement.quantity_change}
        if movement.target_bin_id:
            changes_by_bin_id[movement.target_bin_id] = -movement.quantity_change
        for bin_id, change in changes_by_bin_id.items():
            self.stock[bin_id][movement.item_id] = self.get_stock(bin_id, movement.item_id) + change
            self.movements_by_bin_and_item[bin_id, movement.item_id].append(movement)
        self.movements.append(movement)
        if movement.local_id:
            self.references_by_local_id[movement.local_id] = movement.reference

    def delay_submission(self, commit: Callable[[], object]) -> None:
        self.late_submissions.append(commit)
        if self.late_commit_seconds is not None:
            timer = threading.Timer(self.late_commit_seconds, self.commit_late_submission, [commit])
            timer.daemon = True
            timer.start()

    def commit_late_submission(self, commit: Callable[[], object]) -> None:
        with self.lock:
            if commit in self.late_submissions:
                self.late_submissions.remove(commit)
                commit()

    def commit_late_submissions(self) -> None:
        for commit in list(self.late_submissions):
            self.commit_late_submission(commit)
