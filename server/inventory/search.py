import re

from django.db.models import DecimalField, OuterRef, Q, QuerySet, Subquery
from django.db.models.functions import Coalesce

from accounts.models import Tenant, UserSession
from erp.errors import UnavailableError
from inventory.models import Bin, BinStock, Item
from inventory.representations import Row, represent_items
from inventory.search_import import import_missing_search_data
from inventory.search_keys import list_gtins, normalize_text, strip_scanner_prefix

MAX_RESULT_COUNT = 50
# Also matches a mistyped barcode, which has no valid check digit.
BARCODE_PATTERN = re.compile(r"\d{8,}", re.ASCII)


def search_items(session: UserSession, query: str, stock_bin: Bin | None) -> list[Row]:
    """List the items with `query` as their code, then those with all its words.

    Within each group, the items of `stock_bin` come first.
    """
    is_complete = import_missing_search_data(session, stock_bin)
    rows = _search_copy(session.user.tenant, query, stock_bin)
    if not rows and not is_complete:
        raise UnavailableError("The first import of the ERP's items has not finished.")
    return rows


def _search_copy(tenant: Tenant, query: str, stock_bin: Bin | None) -> list[Row]:
    results: dict[str, Row] = {}
    for condition in _list_conditions(query):
        for items in _list_matches(tenant, condition, stock_bin):
            if len(results) < MAX_RESULT_COUNT:
                rows = represent_items(items[:MAX_RESULT_COUNT], systemQty="quantity")
                results |= {row["id"]: row for row in sorted(rows, key=_get_sort_key)}
    return list(results.values())[:MAX_RESULT_COUNT]


def _list_conditions(query: str) -> list[Q]:
    if not query:
        return [Q()]
    code = strip_scanner_prefix(query)
    gtins = list_gtins(query)
    has_code = Q(search_codes__overlap=[code, normalize_text(code), *gtins])
    words = set(normalize_text(code).split())
    if gtins or BARCODE_PATTERN.fullmatch(code) or not words:
        return [has_code]
    return [has_code, Q(*(Q(search_text__contains=word) for word in words))]


def _list_matches(tenant: Tenant, condition: Q, stock_bin: Bin | None) -> list[QuerySet[Item]]:
    bin_stock = BinStock.objects.filter(bin=stock_bin) if stock_bin else BinStock.objects.none()
    quantity = Subquery(bin_stock.filter(item=OuterRef("id")).values("system_qty"))
    # Without an order, PostgreSQL stops at the limit instead of sorting every match.
    items = tenant.items.filter(condition).annotate(
        quantity=Coalesce(quantity, 0, output_field=DecimalField())
    )
    return [items.filter(id__in=bin_stock.values("item_id")), items.filter(is_archived=False)]


def _get_sort_key(row: Row) -> tuple[int, str]:
    return len(row["number"]), row["number"]
