"""Fills the copy within a search request, if the search precedes the first catalog import."""

from accounts.erp_access import open_connector
from accounts.models import UserSession
from erp.errors import UnavailableError
from inventory.access import get_first_warehouse
from inventory.bins import get_catalog
from inventory.items import import_items
from inventory.models import Bin, Catalog
from inventory.stock import import_bin_stock
from inventory.tasks import mark_catalog_active

# A scan waits for the search while the device has no complete catalog.
IMPORT_TIMEOUT_SECONDS = 5


def import_missing_search_data(session: UserSession, stock_bin: Bin | None) -> bool:
    """Return whether the copy now has all items, and the stock of `stock_bin`."""
    user = session.user
    has_items = Catalog.objects.filter(warehouse__users=user, items_as_of__isnull=False).exists()
    if has_items and (stock_bin is None or stock_bin.stock_as_of):
        return True

    catalog = get_catalog(stock_bin.warehouse if stock_bin else get_first_warehouse(user))
    try:
        with open_connector(session, IMPORT_TIMEOUT_SECONDS) as connector:
            if stock_bin and not stock_bin.stock_as_of:
                import_bin_stock(connector, stock_bin)
            if not has_items:
                catalog.items_as_of = import_items(connector, user.tenant)
                catalog.save(update_fields=["items_as_of"])
    except UnavailableError:
        # A large catalog needs the longer timeout of a worker.
        mark_catalog_active(catalog, is_new_download=False)
        return False
    return True
