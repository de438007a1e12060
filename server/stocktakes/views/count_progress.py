"""The endpoints that require the lead role."""

from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from accounts.permissions import IsLead
from core.serializers import describe_errors
from core.validation import parse_body, parse_query
from inventory.access import get_permitted_warehouse
from stocktakes.current_count import get_current_count
from stocktakes.differences import get_difference_page
from stocktakes.progress import get_progress
from stocktakes.report_requests import request_report
from stocktakes.serializers import (
    CountProgressSerializer,
    DifferencePageSerializer,
    DifferenceQuerySerializer,
    RecountSerializer,
    ReportSerializer,
)
from stocktakes.services import request_recount, start_count

ERROR_RESPONSES = describe_errors(401, 403, 404)


class LeadView(APIView):
    permission_classes = [IsLead]


class CountView(LeadView):
    @extend_schema(
        operation_id="getCountProgress", responses={200: CountProgressSerializer, **ERROR_RESPONSES}
    )
    def get(self, request: AuthenticatedRequest, warehouse_id: str) -> Response:
        """Return the totals of the current count, for the warehouse and for each aisle."""
        warehouse = get_permitted_warehouse(request.user, warehouse_id)
        return Response(CountProgressSerializer(get_progress(get_current_count(warehouse.id))).data)

    @extend_schema(
        operation_id="startCount", request=None, responses={204: None, **ERROR_RESPONSES}
    )
    def post(self, request: AuthenticatedRequest, warehouse_id: str) -> Response:
        """Start a new count, in which every bin is uncounted. No booking changes."""
        start_count(request.user, get_permitted_warehouse(request.user, warehouse_id))
        return Response(status=HTTPStatus.NO_CONTENT)


class DifferenceListView(LeadView):
    @extend_schema(
        operation_id="getDifferencePage",
        parameters=[DifferenceQuerySerializer],
        responses={200: DifferencePageSerializer, **ERROR_RESPONSES},
    )
    def get(self, request: AuthenticatedRequest, warehouse_id: str) -> Response:
        """List the current count's lines that have a difference, largest first."""
        query = parse_query(request, DifferenceQuerySerializer)
        warehouse = get_permitted_warehouse(request.user, warehouse_id)
        page = get_difference_page(get_current_count(warehouse.id), **query)
        return Response(DifferencePageSerializer(page).data)


class RecountListView(LeadView):
    @extend_schema(
        operation_id="requestRecount",
        request=RecountSerializer,
        responses={204: None, **ERROR_RESPONSES},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Flag a line for a recount and send the shift a message. A repeat does nothing."""
        fields = parse_body(request, RecountSerializer)
        warehouse = get_permitted_warehouse(request.user, fields["warehouse_id"])
        request_recount(request.user, warehouse, fields["count_id"], fields["text"])
        return Response(status=HTTPStatus.NO_CONTENT)


class ReportView(LeadView):
    @extend_schema(
        operation_id="requestReport",
        request=ReportSerializer,
        responses={202: ReportSerializer, **ERROR_RESPONSES},
    )
    def post(self, request: AuthenticatedRequest, warehouse_id: str) -> Response:
        """Mail the current count as a CSV file to the lead's address in the ERP."""
        fields = parse_body(request, ReportSerializer)
        warehouse = get_permitted_warehouse(request.user, warehouse_id)
        recipient = request_report(request.auth, warehouse, fields)
        return Response({"recipient": recipient}, HTTPStatus.ACCEPTED)
