"""Normalizes an item's texts and codes, and a query, to the forms that a search compares."""

import re
import unicodedata

GTIN_LENGTH = 14
GTIN_PATTERN = re.compile(r"\d{8}|\d{12,14}", re.ASCII)
# An optional GS character, and a symbology identifier such as "]C1".
SCANNER_PREFIX_PATTERN = re.compile(r"^\x1d?(\][A-Za-z]\w)?\x1d?", re.ASCII)
# The GTIN of a GS1 element string, plain or bracketed, or of a GS1 Digital Link URI.
EMBEDDED_GTIN_PATTERN = re.compile(
    r"(?:^|^00\d{18}|\x1d)0[12](\d{14})|\(0[12]\)\s*(\d{14})|/01/(\d{8,14})(?:[/?#]|$)", re.ASCII
)
# The spaces with which digits are printed below a barcode.
DIGIT_SPACING_PATTERN = re.compile(r"(?<=\d) +(?=\d)")
# Characters that Unicode does not decompose, and what people type for them.
REPLACEMENTS = str.maketrans(
    {"ł": "l", "ø": "o", "đ": "d", "ı": "i", "æ": "ae", "œ": "oe", "×": "x", "’": "'"}
)


def normalize_text(text: str) -> str:
    """Remove the letter case and the accents of `text`."""
    decomposed = unicodedata.normalize("NFKD", text).casefold().translate(REPLACEMENTS)
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def strip_scanner_prefix(code: str) -> str:
    return SCANNER_PREFIX_PATTERN.sub("", code.strip())


def list_gtins(code: str) -> list[str]:
    """List the 14-digit GTINs that `code` can stand for. Eight digits are EAN-8 or UPC-E."""
    digits = DIGIT_SPACING_PATTERN.sub("", strip_scanner_prefix(code))
    if embedded_gtin := EMBEDDED_GTIN_PATTERN.search(digits):
        digits = "".join(embedded_gtin.groups(default=""))
    if not GTIN_PATTERN.fullmatch(digits):
        return []
    is_upc_e = len(digits) == 8 and digits[0] in "01"
    forms = [digits, _expand_upc_e(digits)] if is_upc_e else [digits]
    return [form.zfill(GTIN_LENGTH) for form in forms if _has_valid_check_digit(form)]


def _has_valid_check_digit(gtin: str) -> bool:
    digits = [int(digit) for digit in reversed(gtin)]
    return (sum(digits[::2]) + 3 * sum(digits[1::2])) % 10 == 0


def _expand_upc_e(code: str) -> str:
    """Return the UPC-A form. The seventh digit says where zeros were left out."""
    if code[6] in "012":
        return code[:3] + code[6] + "0000" + code[3:6] + code[7]
    if code[6] in "34":
        split_index = int(code[6]) + 1
        return code[:split_index] + "00000" + code[split_index:6] + code[7]
    return code[:6] + "0000" + code[6:]
