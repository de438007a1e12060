"""The endpoints that every user of a warehouse may call."""

from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from core.serializers import describe_errors
from core.validation import parse_body, parse_query
from core.views import LargeResponseView
from inventory.access import get_permitted_bin, get_permitted_warehouse
from stocktakes.bin_statuses import get_warehouse_statuses
from stocktakes.presence import delete_presence, save_presence
from stocktakes.serializers import (
    BinStatusesSerializer,
    BinStatusQuerySerializer,
    EmptyBinConfirmationSerializer,
    PresenceSerializer,
)
from stocktakes.services import confirm_empty_bin


class BinStatusListView(LargeResponseView):
    @extend_schema(
        operation_id="getBinStatuses",
        parameters=[BinStatusQuerySerializer],
        responses={200: BinStatusesSerializer, **describe_errors(401, 403, 404)},
    )
    def get(self, request: AuthenticatedRequest, warehouse_id: str) -> Response:
        """Return which bins are counted, being counted or flagged for a recount."""
        query = parse_query(request, BinStatusQuerySerializer)
        warehouse = get_permitted_warehouse(request.user, warehouse_id)
        return Response(get_warehouse_statuses(warehouse.id, query["since"]))


class EmptyBinConfirmationView(APIView):
    @extend_schema(
        operation_id="confirmEmptyBin",
        request=EmptyBinConfirmationSerializer,
        responses={204: None, **describe_errors(401, 403, 404)},
    )
    def post(self, request: AuthenticatedRequest, bin_id: str) -> Response:
        """Confirm that a bin without stock is empty. Nothing is booked in the ERP."""
        fields = parse_body(request, EmptyBinConfirmationSerializer)
        stock_bin = get_permitted_bin(request.auth, bin_id)
        confirm_empty_bin(request.user, stock_bin, fields["as_of"])
        return Response(status=HTTPStatus.NO_CONTENT)


class PresenceView(APIView):
    @extend_schema(
        operation_id="savePresence",
        request=PresenceSerializer,
        responses={204: None, **describe_errors(401, 403, 404)},
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        """Show this session's user as counting a bin, for the next 150 seconds."""
        fields = parse_body(request, PresenceSerializer)
        stock_bin = get_permitted_bin(request.auth, fields["bin_id"])
        save_presence(request.auth, stock_bin)
        return Response(status=HTTPStatus.NO_CONTENT)

    @extend_schema(
        operation_id="deletePresence", responses={204: None, **describe_errors(401, 403)}
    )
    def delete(self, request: AuthenticatedRequest) -> Response:
        """Stop showing this session's user as counting."""
        delete_presence(request.auth)
        return Response(status=HTTPStatus.NO_CONTENT)
