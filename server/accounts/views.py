from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from accounts.serializers import LoginSerializer, SessionSerializer
from accounts.sign_in import end_session, start_session
from core.serializers import describe_errors


class LoginView(APIView):
    authentication_classes = []
    permission_classes = []

    @extend_schema(
        operation_id="signIn",
        request=LoginSerializer,
        responses={200: SessionSerializer, **describe_errors(400, 401, 403, 429, 503)},
    )
    def post(self, request: Request) -> Response:
        """Check the credentials against the tenant's ERP and start a session of 12 hours."""
        serializer = LoginSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        session = start_session(**serializer.validated_data)
        return Response(SessionSerializer(session).data, headers={"Cache-Control": "no-store"})


class LogoutView(APIView):
    @extend_schema(
        operation_id="signOut", request=None, responses={204: None, **describe_errors(401)}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """End the session of the bearer token, here and in the ERP."""
        end_session(request.auth)
        return Response(status=HTTPStatus.NO_CONTENT)
