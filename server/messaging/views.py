from http import HTTPStatus
from typing import Any

from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.permissions import BasePermission, IsAuthenticated
from rest_framework.response import Response
from rest_framework.serializers import Serializer
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from accounts.permissions import IsLead
from core.serializers import describe_errors
from inventory.access import get_permitted_warehouse
from messaging.devices import register_device, unregister_device
from messaging.messages import list_recent_messages, post_message
from messaging.serializers import (
    DeviceSerializer,
    MessageSerializer,
    NewMessageSerializer,
    WarehouseReferenceSerializer,
)

ID_SCHEMA = {"type": "string", "minLength": 1, "maxLength": 64}


def validate_fields(serializer: Serializer[Any]) -> dict[str, str]:
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


class DeviceView(APIView):
    @extend_schema(
        operation_id="registerDevice",
        request=DeviceSerializer,
        responses={204: None, **describe_errors(400, 401, 403, 503)},
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        """Count this session's user as signed in at a warehouse, until the session ends."""
        fields = validate_fields(DeviceSerializer(data=request.data))
        warehouse = get_permitted_warehouse(request.user, fields["warehouse_id"])
        register_device(request.auth, warehouse, fields["push_token"])
        return Response(status=HTTPStatus.NO_CONTENT)

    @extend_schema(
        operation_id="unregisterDevice", responses={204: None, **describe_errors(401, 403, 503)}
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
        parameters=[OpenApiParameter("warehouseId", ID_SCHEMA, required=True)],
        responses={200: MessageSerializer(many=True), **describe_errors(400, 401, 403, 503)},
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """List a warehouse's messages of the last 12 hours, newest first."""
        query = {"warehouse_id": request.query_params.get("warehouseId")}
        fields = validate_fields(WarehouseReferenceSerializer(data=query))
        warehouse = get_permitted_warehouse(request.user, fields["warehouse_id"])
        return Response(MessageSerializer(list_recent_messages(warehouse), many=True).data)

    @extend_schema(
        operation_id="postMessage",
        request=NewMessageSerializer,
        responses={201: MessageSerializer, **describe_errors(400, 401, 403, 503)},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Send a message to everyone at a warehouse. Requires the lead role."""
        fields = validate_fields(NewMessageSerializer(data=request.data))
        warehouse = get_permitted_warehouse(request.user, fields["warehouse_id"])
        message = post_message(request.user, warehouse, fields["text"], message_id=fields.get("id"))
        return Response(MessageSerializer(message).data, HTTPStatus.CREATED)
