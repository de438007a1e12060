from contextlib import suppress

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from accounts.erp_access import open_connector
from accounts.permission_refresh import refresh_permissions
from core.serializers import describe_errors
from core.validation import parse_query
from core.views import LargeResponseView
from erp.errors import UnavailableError
from inventory.access import get_permitted_bin, get_permitted_warehouse
from inventory.bins import get_catalog, refresh_stale_bins
from inventory.catalog_pages import get_catalog_page
from inventory.representations import represent_bins, represent_stock_lines
from inventory.search import search_items
from inventory.serializers import (
    BinSerializer,
    BinStockSerializer,
    CatalogPageSerializer,
    CatalogQuerySerializer,
    ItemQuerySerializer,
    ItemSearchResultSerializer,
    WarehouseSerializer,
)
from inventory.stock import import_bin_stock
from inventory.tasks import mark_catalog_active


class WarehouseListView(APIView):
    @extend_schema(
        operation_id="listWarehouses",
        responses={200: WarehouseSerializer(many=True), **describe_errors(401, 403)},
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """List the warehouses that the user may book into: the last known ones in an ERP outage."""
        with suppress(UnavailableError):
            refresh_permissions(request.auth)
        warehouses = request.user.warehouses.order_by("code")
        return Response(WarehouseSerializer(warehouses, many=True).data)


class BinListView(LargeResponseView):
    @extend_schema(
        operation_id="listBins",
        responses={200: BinSerializer(many=True), **describe_errors(401, 403, 404)},
    )
    def get(self, request: AuthenticatedRequest, warehouse_id: str) -> Response:
        """List the bins of a warehouse."""
        warehouse = get_permitted_warehouse(request.user, warehouse_id)
        refresh_stale_bins(request.auth, [warehouse])
        mark_catalog_active(get_catalog(warehouse), is_new_download=False)
        bins = warehouse.bins.filter(is_archived=False).order_by("code")
        return Response(represent_bins(warehouse, bins))


class BinStockView(LargeResponseView):
    @extend_schema(
        operation_id="getBinStock",
        responses={200: BinStockSerializer, **describe_errors(401, 403, 404)},
    )
    def get(self, request: AuthenticatedRequest, bin_id: str) -> Response:
        """Read a bin's stock from the ERP."""
        stock_bin = get_permitted_bin(request.auth, bin_id)
        with open_connector(request.auth) as connector:
            stock_as_of = import_bin_stock(connector, stock_bin)
        return Response({"stockAsOf": stock_as_of, "lines": represent_stock_lines(stock_bin)})


class ItemListView(LargeResponseView):
    @extend_schema(
        operation_id="searchItems",
        parameters=[ItemQuerySerializer],
        responses={
            200: ItemSearchResultSerializer(many=True),
            **describe_errors(401, 403, 404),
        },
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """Find up to 50 items by barcode, item number or words, those in the bin binId first."""
        query = parse_query(request, ItemQuerySerializer)
        stock_bin = get_permitted_bin(request.auth, query["bin_id"]) if query["bin_id"] else None
        return Response(search_items(request.auth, query["q"], stock_bin))


class CatalogView(LargeResponseView):
    @extend_schema(
        operation_id="getCatalogPage",
        parameters=[CatalogQuerySerializer],
        responses={200: CatalogPageSerializer, **describe_errors(401, 403, 404)},
    )
    def get(self, request: AuthenticatedRequest, warehouse_id: str) -> Response:
        """Download a warehouse's bins, items and stock in pages, and afterwards their changes.

        After the error `invalid_cursor`, start again without a cursor.
        """
        query = parse_query(request, CatalogQuerySerializer)
        warehouse = get_permitted_warehouse(request.user, warehouse_id)
        return Response(get_catalog_page(request.auth, warehouse, query["cursor"]))
