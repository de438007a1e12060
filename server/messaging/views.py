from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import BasePermission, IsAuthenticated
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from accounts.permissions import IsLead
from core.serializers import describe_errors
from core.validation import parse_body, parse_query
from inventory.access import get_permitted_warehouse
from messaging.devices import register_device, unregister_device
from messaging.messages import list_recent_messages, post_message
from messaging.serializers import (
    DeviceSerializer,
    MessageQuerySerializer,
    MessageSerializer,
    NewMessageSerializer,
)


class DeviceView(APIView):
    @extend_schema(
        operation_id="registerDevice",
        request=DeviceSerializer,
        responses={204: None, **describe_errors(401, 403)},
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        """Count this session's user as signed in at a warehouse, until the session ends."""
        fields = parse_body(request, DeviceSerializer)
        warehouse = get_permitted_warehouse(request.user, fields["warehouse_id"])
        register_device(request.auth, warehouse, fields["push_token"])
        return Response(status=HTTPStatus.NO_CONTENT)

    @extend_schema(
        operation_id="unregisterDevice", responses={204: None, **describe_errors(401, 403)}
    )
    def delete(self, request: AuthenticatedRequest) -> Response:
        """Remove this session's registration."""
        unregister_device(request.auth)
        return Response(status=HTTPStatus.NO_CONTENT)


class MessageListView(APIView):
    def get_permissions(self) -> list[BasePermission]:
        return [IsLead() if self.request.method == "POST" else IsAuthenticated()]

    @extend_schema(
        operation_id="listMessages",
        parameters=[MessageQuerySerializer],
        responses={200: MessageSerializer(many=True), **describe_errors(401, 403)},
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """List a warehouse's messages of the last 12 hours, newest first."""
        query = parse_query(request, MessageQuerySerializer)
        warehouse = get_permitted_warehouse(request.user, query["warehouse_id"])
        return Response(MessageSerializer(list_recent_messages(warehouse), many=True).data)

    @extend_schema(
        operation_id="postMessage",
        request=NewMessageSerializer,
        responses={201: MessageSerializer, **describe_errors(401, 403)},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Send a message to everyone at a warehouse. Requires the lead role."""
        fields = parse_body(request, NewMessageSerializer)
        warehouse = get_permitted_warehouse(request.user, fields["warehouse_id"])
        message = post_message(request.user, warehouse, fields["text"], message_id=fields.get("id"))
        return Response(MessageSerializer(message).data, HTTPStatus.CREATED)
