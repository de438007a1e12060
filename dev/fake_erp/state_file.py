"""Keeps what has happened since seeding over a restart. The seed itself is built anew."""

from datetime import datetime
from pathlib import Path
from typing import Any

from dev.fake_erp.messages import decode_json, encode_json, get_json_names
from dev.fake_erp.model import FakeErp
from dev.fake_erp.records import Movement


def save_state(erp: FakeErp, state_file: Path) -> None:
    temporary_file = state_file.with_name(f"{state_file.name}.tmp")
    with erp.lock:
        state = {
            "sessions": erp.usernames_by_token,
            "lastMovementNumber": erp.last_movement_number,
            "movements": erp.movements,
            "submissions": erp.results_by_submission_key,
            "lockedBinIds": [bin_id for bin_id in erp.bins if erp.bins[bin_id].is_locked],
        }
        temporary_file.write_bytes(encode_json(state))
        temporary_file.replace(state_file)


def load_state(erp: FakeErp, state_file: Path) -> None:
    state = decode_json(state_file.read_bytes())
    erp.usernames_by_token = state["sessions"]
    erp.last_movement_number = int(state["lastMovementNumber"])
    erp.results_by_submission_key = state["submissions"]
    for stock_bin in erp.bins.values():
        stock_bin.is_locked = stock_bin.id in state["lockedBinIds"]
    for movement in map(parse_movement, state["movements"]):
        bin_ids = {movement.bin_id, movement.target_bin_id or movement.bin_id}
        # The previous run may have had another DEV_ERP_CATALOG or DEV_ERP_GENERATED.
        if movement.item_id in erp.items and all(bin_id in erp.bins for bin_id in bin_ids):
            erp.apply_movement(movement)


def parse_movement(entry: dict[str, Any]) -> Movement:
    fields = {name: entry[json_name] for name, json_name in get_json_names(Movement).items()}
    return Movement(**fields | {"occurred_at": datetime.fromisoformat(entry["occurredAt"])})
