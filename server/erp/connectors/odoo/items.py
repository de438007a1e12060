from collections.abc import Collection, Iterator
from datetime import datetime
from decimal import Decimal

from erp.connectors.odoo.client import Domain, OdooClient, Record, select_fields
from erp.connectors.odoo.conversions import format_datetime, parse_ids, parse_quantity
from erp.connectors.odoo.versions import get_major_version
from erp.units import normalize_unit
from erp.values import PIECE_UNIT, ErpBarcode, ErpItem

PRODUCT_FIELDS = select_fields(
    "default_code",
    "display_name",
    "barcode",
    "tracking",
    "active",
    "is_storable",
    uom_id=select_fields("name", "factor"),
)
PACK_RELATIONS = {18: "packaging_ids", 19: "product_uom_ids"}
PACK_FIELDS = {
    18: select_fields("barcode", "qty"),
    19: select_fields("barcode", uom_id=select_fields("factor")),
}


def list_items(
    client: OdooClient, changed_since: datetime | None, item_ids: Collection[str] | None
) -> Iterator[ErpItem]:
    version = get_major_version(client)
    # The name of this unit can be changed and translated.
    _, piece_unit_id = client.call_method(
        "ir.model.data", "check_object_reference", "uom", "product_uom_unit"
    )
    products = client.search_records(
        "product.product",
        build_domain(version, changed_since, item_ids),
        PRODUCT_FIELDS | {PACK_RELATIONS[version]: {"fields": PACK_FIELDS[version]}},
        active_test=False,
        display_default_code=False,
        # All users of a tenant share one copy of the catalog, so it has one language.
        lang=client.connector.options.get("language", "en_US"),
    )
    return (parse_item(product, version, piece_unit_id) for product in products)


def build_domain(
    version: int, changed_since: datetime | None, item_ids: Collection[str] | None
) -> Domain:
    domain: Domain = []
    if item_ids is not None:
        domain.append(("id", "in", parse_ids(item_ids)))
    if changed_since is not None:
        since = format_datetime(changed_since)
        # A new pack barcode does not change its product's write_date.
        pack_date_field = f"{PACK_RELATIONS[version]}.write_date"
        domain += ["|", ("write_date", ">=", since), (pack_date_field, ">=", since)]
    # A filtered list includes a product that is no longer storable, to report it as archived.
    return domain or [("is_storable", "=", True)]


def parse_item(product: Record, version: int, piece_unit_id: int) -> ErpItem:
    unit = product["uom_id"]
    barcodes = [ErpBarcode(product["barcode"], Decimal(1))] + [
        ErpBarcode(pack["barcode"], get_pack_quantity(pack, product, version))
        for pack in product[PACK_RELATIONS[version]]
    ]
    return ErpItem(
        id=str(product["id"]),
        number=product["default_code"] or f"#{product['id']}",
        description=product["display_name"],
        unit=PIECE_UNIT if unit["id"] == piece_unit_id else normalize_unit(unit["name"]),
        barcodes=tuple(barcode for barcode in barcodes if barcode.code and barcode.pack_qty > 0),
        is_tracked=is_tracked(product),
        is_archived=not (product["active"] and product["is_storable"]),
    )


def get_pack_quantity(pack: Record, product: Record, version: int) -> Decimal:
    if version == 18:
        return parse_quantity(pack["qty"])
    return parse_quantity(pack["uom_id"]["factor"] / product["uom_id"]["factor"])


def is_tracked(product: Record) -> bool:
    return product["tracking"] in {"lot", "serial"}
