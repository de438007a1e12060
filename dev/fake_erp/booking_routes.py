from functools import partial
from typing import Any

from dev.fake_erp.catalog_routes import is_active_bin
from dev.fake_erp.messages import DroppedResponse, Request
from dev.fake_erp.model import FakeErp
from dev.fake_erp.records import User
from dev.fake_erp.session_routes import authenticate_request, authorize_request


class LineRejectedError(Exception):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code


def submit_bookings(erp: FakeErp, request: Request) -> dict[str, Any] | DroppedResponse:
    user = authenticate_request(erp, request)
    for warehouse_id in {line["warehouseId"] for line in request.body["lines"]}:
        authorize_request(erp, request, warehouse_id)
    if erp.fault_mode == "late_commit":
        erp.delay_submission(partial(commit_submission, erp, user, request.body))
        return DroppedResponse(erp.late_commit_seconds or 0)
    results = commit_submission(erp, user, request.body)
    return DroppedResponse() if erp.fault_mode == "drop_response" else {"results": results}


def find_bookings(erp: FakeErp, request: Request) -> dict[str, Any]:
    authenticate_request(erp, request)
    return {"results": erp.results_by_submission_key.get(request.query["submissionKey"][0], [])}


def commit_submission(erp: FakeErp, user: User, submission: dict[str, Any]) -> list[dict[str, Any]]:
    confirmations = erp.results_by_submission_key.setdefault(submission["submissionKey"], [])
    results = []
    for line in submission["lines"]:
        result = {"localId": line["localId"], "erpRef": None, "error": None}
        try:
            result["erpRef"] = book_line(erp, user, line)
            confirmations.append(result)
        except LineRejectedError as error:
            result["error"] = {"code": error.code, "message": str(error)}
        results.append(result)
    return results


def book_line(erp: FakeErp, user: User, line: dict[str, Any]) -> str:
    """Return the reference of the line's movement."""
    if erp.deduplicates and line["localId"] in erp.references_by_local_id:
        return erp.references_by_local_id[line["localId"]]
    validate_line(erp, line)
    is_transfer = line["type"] == "transfer"
    if is_transfer:
        validate_transfer(erp, line)
    movement = erp.record_movement(
        line["binId"],
        line["itemId"],
        -line["quantity"] if is_transfer else line["quantity"] - line["systemQty"],
        type=line["type"],
        local_id=line["localId"],
        target_bin_id=line["targetBinId"] if is_transfer else None,
        reason=line["reason"],
        note=line["note"],
        username=user.username,
    )
    return movement.reference


def validate_line(erp: FakeErp, line: dict[str, Any]) -> None:
    validate_bin(erp, line["warehouseId"], line["binId"])
    item = erp.items.get(line["itemId"])
    if item is None or item.is_archived:
        raise LineRejectedError("unknown_item", "This item is no longer in the ERP.")
    if item.is_tracked:
        raise LineRejectedError("tracked_item", f"Item {item.number} needs a lot number.")
    if line["quantity"] < 0:
        raise LineRejectedError("negative_quantity", "The quantity cannot be negative.")
    if line["systemQty"] != erp.get_stock(line["binId"], item.id):
        raise LineRejectedError("stale_stock", f"The stock of item {item.number} has changed.")


def validate_transfer(erp: FakeErp, line: dict[str, Any]) -> None:
    validate_bin(erp, line["warehouseId"], line["targetBinId"])
    if line["targetBinId"] == line["binId"]:
        raise LineRejectedError("same_bin", "Choose a different bin to move the stock to.")
    if line["quantity"] > line["systemQty"]:
        bin_code = erp.bins[line["binId"]].code
        available = f"{line['systemQty'].normalize():f} {erp.items[line['itemId']].unit}"
        raise LineRejectedError("insufficient_stock", f"Bin {bin_code} holds only {available}.")


def validate_bin(erp: FakeErp, warehouse_id: str, bin_id: str) -> None:
    if not is_active_bin(erp, warehouse_id, bin_id):
        raise LineRejectedError("unknown_bin", "This bin is no longer in the warehouse.")
    if erp.bins[bin_id].is_locked:
        raise LineRejectedError("bin_locked", f"Bin {erp.bins[bin_id].code} is locked for picking.")
