from uuid import UUID

from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from bookings.serializers import (
    BookingBatchSerializer,
    BookingResultSerializer,
    BookingResultsSerializer,
)
from bookings.services import book_batch, look_up_booking
from bookings.values import Batch
from core.serializers import describe_errors
from core.validation import parse_body

IDEMPOTENCY_KEY_HEADER = OpenApiParameter(
    "Idempotency-Key",
    location=OpenApiParameter.HEADER,
    description="The only line's localId, or the batchId. The server deduplicates on each localId.",
)


class BookingListView(APIView):
    @extend_schema(
        operation_id="createBookings",
        parameters=[IDEMPOTENCY_KEY_HEADER],
        request=BookingBatchSerializer,
        responses={200: BookingResultsSerializer, **describe_errors(401, 403)},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Book up to 200 lines, each at most once. After a 503, resend the same lines."""
        fields = parse_body(request, BookingBatchSerializer)
        results = book_batch(request.auth, Batch(**fields))
        return Response(BookingResultsSerializer({"results": results}).data)


class BookingDetailView(APIView):
    @extend_schema(
        operation_id="getBooking",
        responses={200: BookingResultSerializer, **describe_errors(401, 403, 404)},
    )
    def get(self, request: AuthenticatedRequest, local_id: UUID) -> Response:
        """Return the stored result of one line. This never books."""
        return Response(BookingResultSerializer(look_up_booking(request.auth, local_id)).data)
