from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from accounts.models import UserSession
from accounts.tokens import issue_token
from inventory.serializers import WarehouseSerializer


class LoginSerializer(serializers.Serializer[Any]):
    tenant_host = serializers.CharField(max_length=2000)
    username = serializers.CharField(max_length=254)
    password = serializers.CharField(max_length=1000, trim_whitespace=False)
    one_time_code = serializers.CharField(max_length=32, allow_blank=True, required=False)

    def validate_one_time_code(self, one_time_code: str) -> str:
        # Authenticator apps show the code in groups, such as "123 456".
        return "".join(one_time_code.split())


class SessionSerializer(serializers.Serializer[UserSession]):
    token = serializers.SerializerMethodField()
    signed_in_at = serializers.DateTimeField(source="created_at")
    expires_at = serializers.DateTimeField()
    user_id = serializers.CharField(source="user.erp_id")
    display_name = serializers.CharField(source="user.display_name")
    roles = serializers.SerializerMethodField()
    language = serializers.CharField(source="user.language")
    warehouses = serializers.SerializerMethodField()

    def get_token(self, session: UserSession) -> str:
        return issue_token(session)

    @extend_schema_field(serializers.ListField(child=serializers.ChoiceField(["operator", "lead"])))
    def get_roles(self, session: UserSession) -> list[str]:
        return ["operator", "lead"] if session.user.is_lead else ["operator"]

    @extend_schema_field(WarehouseSerializer(many=True))
    def get_warehouses(self, session: UserSession) -> Any:
        return WarehouseSerializer(session.user.warehouses.order_by("code"), many=True).data
