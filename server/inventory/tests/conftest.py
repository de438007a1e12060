import pytest

from accounts.erp_access import open_connector
from inventory.catalog_import import refresh_catalog


class CatalogClient:
    """Keeps a copy of W01 from the catalog's pages, as the app does."""

    def __init__(self, api_client, warehouse_id):
        self.api_client = api_client
        self.url = f"/warehouses/{warehouse_id}/catalog"
        self.cursor = ""
        self.bins = {}
        self.items = {}
        self.stock = {}

    def request_page(self):
        return self.api_client.get(self.url, {"cursor": self.cursor})

    def fetch_page(self):
        page = self.request_page().json()
        self.cursor = page["cursor"]
        for bin_id in page["deletedBinIds"]:
            self.bins.pop(bin_id, None)
            self.stock.pop(bin_id, None)
        for item_id in page["deletedItemIds"]:
            self.items.pop(item_id, None)
        self.bins |= {row["id"]: row for row in page["bins"]}
        self.items |= {row["id"]: row for row in page["items"]}
        for row in page["stock"]:
            self.stock[row["binId"]] = dict(zip(row["itemIds"], row["quantities"], strict=True))
        return page

    def fetch_pages(self):
        pages = [self.fetch_page()]
        while pages[-1]["hasMore"]:
            pages.append(self.fetch_page())
        return pages


@pytest.fixture
def connector(session):
    with open_connector(session, timeout_seconds=60) as session_connector:
        yield session_connector


@pytest.fixture
def run_import(session, warehouse):
    return lambda: refresh_catalog(session, warehouse)


@pytest.fixture
def catalog_client(api_client, erp):
    return CatalogClient(api_client, erp.get_warehouse_id("W01"))


@pytest.fixture
def synchronized_client(imported_catalog, catalog_client):
    catalog_client.fetch_pages()
    return catalog_client
