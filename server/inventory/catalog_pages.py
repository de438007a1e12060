"""Serves the changes after a device's cursor: first bins, then items, then each bin's stock."""

from dataclasses import replace
from typing import Any

from django.db.models import Exists, OuterRef, Q, QuerySet

from accounts.models import UserSession
from inventory.bins import get_catalog, refresh_stale_bins
from inventory.cursors import Cursor, decode_cursor, encode_cursor
from inventory.models import Bin, BinStock, Catalog, Item, Warehouse
from inventory.representations import (
    Row,
    represent_bins,
    represent_catalog_stock,
    represent_items,
)
from inventory.tasks import mark_catalog_active
from inventory.versions import get_latest_version

BINS_PER_PAGE = 5000
ITEMS_PER_PAGE = 5000
STOCKED_BINS_PER_PAGE = 1000
PAGE_LIST_KEYS = ["bins", "deletedBinIds", "items", "deletedItemIds", "stock"]


def get_catalog_page(session: UserSession, warehouse: Warehouse, encoded_cursor: str) -> Row:
    catalog = get_catalog(warehouse)
    cursor = decode_cursor(catalog, encoded_cursor) if encoded_cursor else Cursor()
    mark_catalog_active(catalog, is_new_download=not encoded_cursor)
    if catalog.bins_as_of is None:
        # Counting needs only the bins, so they do not wait for a worker.
        refresh_stale_bins(session, [warehouse])
    return PageBuilder(catalog, cursor).build_page()


class PageBuilder:
    """Each `_add_*` method adds changed rows to `page` and moves `cursor` past them.

    `catalog` is read before the rows, so its `stock_as_of` is never later than they are.
    """

    def __init__(self, catalog: Catalog, cursor: Cursor) -> None:
        self.catalog = catalog
        self.warehouse = catalog.warehouse
        self.cursor = cursor
        self.page: Row = {key: [] for key in PAGE_LIST_KEYS}

    def build_page(self) -> Row:
        is_imported = self.catalog.stock_as_of is not None
        self._add_bins()
        remaining_count = self._filter_changed_bins().count()
        if is_imported:
            if remaining_count == 0:
                self._add_items_and_stock()
            remaining_count += self._filter_changed_items().count()
            remaining_count += self._filter_bins_with_changed_stock().count()
        return {
            **self.page,
            "cursor": encode_cursor(self.catalog, self.cursor),
            "hasMore": remaining_count > 0 or not is_imported,
            "remainingCount": remaining_count if is_imported else None,
            "stockAsOf": self.catalog.stock_as_of,
        }

    def _filter_changed_bins(self) -> QuerySet[Bin]:
        return self.warehouse.bins.filter(version__gt=self.cursor.bin_version)

    def _filter_changed_items(self) -> QuerySet[Item]:
        items = Item.objects.filter(tenant_id=self.warehouse.tenant_id)
        return items.filter(version__gt=self.cursor.item_version)

    def _filter_bins_with_changed_stock(self) -> QuerySet[Bin]:
        bins = self.warehouse.bins.exclude(stock_as_of=None)
        return bins.filter(stock_version__gt=self.cursor.stock_version)

    def _add_bins(self) -> None:
        bins, last_version = _limit_by_version(self._filter_changed_bins(), BINS_PER_PAGE)
        if last_version:
            self.page["bins"] = represent_bins(self.warehouse, bins.filter(is_archived=False))
            self.page["deletedBinIds"] = _list_erp_ids(bins.filter(is_archived=True))
            self.cursor = replace(self.cursor, bin_version=last_version)

    def _add_items_and_stock(self) -> None:
        if self._filter_changed_items().order_by("version")[ITEMS_PER_PAGE:].exists():
            self._add_items(ITEMS_PER_PAGE)
        else:
            # Reading all remaining items after the stock includes each item that it refers to.
            self._add_stock()
            self._add_items(limit=None)

    def _add_items(self, limit: int | None) -> None:
        items, last_version = _limit_by_version(self._filter_changed_items(), limit)
        if last_version:
            stock = BinStock.objects.filter(item=OuterRef("id"), bin__warehouse=self.warehouse)
            is_countable = Q(is_archived=False) | Exists(stock)
            self.page["items"] += represent_items(items.filter(is_countable))
            self.page["deletedItemIds"] = _list_erp_ids(items.exclude(is_countable))
            self.cursor = replace(self.cursor, item_version=last_version)

    def _add_stock(self) -> None:
        bins, last_version = _limit_by_version(
            self._filter_bins_with_changed_stock(), STOCKED_BINS_PER_PAGE, "stock_version"
        )
        if last_version:
            self.page["stock"] = represent_catalog_stock(bins)
            # An archived item that has stock again is no longer on the devices.
            archived_items = Item.objects.filter(is_archived=True, stock__bin__in=bins).distinct()
            self.page["items"] += represent_items(archived_items)
            self.cursor = replace(self.cursor, stock_version=last_version)


def _limit_by_version(
    rows: QuerySet[Any], limit: int | None, field: str = "version"
) -> tuple[QuerySet[Any], int]:
    """Return the first `limit` rows in the order of `field`, and the last one's value or 0."""
    ordered_rows = rows.order_by(field)
    last_version = get_latest_version(ordered_rows[:limit], field)
    return ordered_rows.filter(**{f"{field}__lte": last_version}), last_version


def _list_erp_ids(rows: QuerySet[Any]) -> list[str]:
    return list(rows.values_list("erp_id", flat=True))
