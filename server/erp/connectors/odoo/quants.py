"""Reads stock. Odoo can hold the stock of one bin and item in several rows, called quants."""

from collections import defaultdict
from collections.abc import Collection, Iterator, Sequence

from erp.connectors.odoo.client import Domain, OdooClient, Record, select_fields
from erp.connectors.odoo.conversions import parse_ids, parse_quantity
from erp.values import ErpBookingLine, ErpStock


def list_stock(
    client: OdooClient, warehouse_id: str, bin_ids: Collection[str] | None
) -> Iterator[ErpStock]:
    domain: Domain = [
        ("location_id.warehouse_id", "in", parse_ids([warehouse_id])),
        ("location_id.usage", "=", "internal"),
        ("location_id.active", "=", True),
    ]
    if bin_ids is not None:
        domain.append(("location_id", "in", parse_ids(bin_ids)))
    fields = select_fields("location_id", "product_id", "quantity")
    totals: defaultdict[tuple[int, int], float] = defaultdict(float)
    for quant in client.search_records("stock.quant", domain, fields):
        totals[quant["location_id"], quant["product_id"]] += quant["quantity"]
    for (location_id, product_id), total in totals.items():
        if quantity := parse_quantity(total):
            yield ErpStock(bin_id=str(location_id), item_id=str(product_id), quantity=quantity)


def get_quants_by_item(
    client: OdooClient, lines: Sequence[ErpBookingLine]
) -> defaultdict[str, list[Record]]:
    """Return the quants of `lines`, which have one bin, oldest first."""
    domain = [
        ("location_id", "in", parse_ids([lines[0].bin_id])),
        ("product_id", "in", parse_ids(line.item_id for line in lines)),
    ]
    fields = select_fields("product_id", "quantity", "lot_id", "package_id", "owner_id")
    quants_by_item = defaultdict(list)
    for quant in client.search_records("stock.quant", domain, fields):
        quants_by_item[str(quant["product_id"])].append(quant)
    return quants_by_item


def sum_quants(quants: Sequence[Record]) -> float:
    return float(sum(quant["quantity"] for quant in quants))


def has_stock_changed(line: ErpBookingLine, quants: Sequence[Record]) -> bool:
    return parse_quantity(sum_quants(quants)) != line.system_qty
