from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from drf_spectacular.utils import extend_schema
from rest_framework.renderers import JSONRenderer
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.health import check_postgresql, check_redis
from core.serializers import HealthSerializer, describe_errors


@method_decorator(gzip_page, name="dispatch")
class LargeResponseView(APIView):
    """Compresses its body, and skips the slow conversion of keys: build them in camel case."""

    renderer_classes = [JSONRenderer]


class HealthView(APIView):
    authentication_classes = []
    permission_classes = []

    @extend_schema(operation_id="getHealth", responses={200: HealthSerializer, **describe_errors()})
    def get(self, request: Request) -> Response:
        """Check PostgreSQL, then Redis. The message of a 503 names the one that is unavailable."""
        check_postgresql()
        check_redis()
        return Response(HealthSerializer({"status": "ok"}).data)
