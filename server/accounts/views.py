from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from accounts.serializers import LoginSerializer, SessionSerializer
from accounts.sign_in import start_session
from accounts.sign_out import end_session
from core.serializers import describe_errors
from core.validation import parse_body


class LoginView(APIView):
    authentication_classes = []
    permission_classes = []

    @extend_schema(
        operation_id="signIn",
        request=LoginSerializer,
        responses={200: SessionSerializer, **describe_errors(401, 403, 429)},
    )
    def post(self, request: Request) -> Response:
        """Check the credentials against the tenant's ERP and start a session of 12 hours."""
        fields = parse_body(request, LoginSerializer)
        session = start_session(**fields)
        return Response(SessionSerializer(session).data)


class LogoutView(APIView):
    @extend_schema(
        operation_id="signOut", request=None, responses={204: None, **describe_errors(401)}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """End the session of the bearer token, here and in the ERP."""
        end_session(request.auth)
        return Response(status=HTTPStatus.NO_CONTENT)
