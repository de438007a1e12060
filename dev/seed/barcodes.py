from dev.fake_erp.records import Barcode

# GS1 reserves this prefix for demonstrations, so no real product has one of these codes.
DEMONSTRATION_PREFIX = "952"


def calculate_check_digit(digits: str) -> str:
    weighted_sum = 3 * sum(map(int, digits[::-2])) + sum(map(int, digits[-2::-2]))
    return str(-weighted_sum % 10)


def build_barcodes(serial_number: int, pack_qty: int | None = None) -> list[Barcode]:
    """Return an item's EAN-13 and, with `pack_qty`, the GTIN-14 of its pack."""
    digits = f"{DEMONSTRATION_PREFIX}{serial_number + 410_000_000}"
    barcodes = [Barcode(digits + calculate_check_digit(digits))]
    if pack_qty:
        pack_digits = f"1{digits}"
        barcodes.append(Barcode(pack_digits + calculate_check_digit(pack_digits), pack_qty))
    return barcodes
