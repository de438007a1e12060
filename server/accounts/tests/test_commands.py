from datetime import timedelta

import pytest
from django.core.management import CommandError, call_command
from django.utils import timezone

from accounts.models import Tenant

pytestmark = pytest.mark.django_db


def test_add_tenant_stores_the_normalized_host():
    call_command("add_tenant", "https://ERP.example.com:443/odoo", "--connector=rest")

    assert Tenant.objects.get().host == "erp.example.com"


def test_add_tenant_replaces_the_options_of_a_registered_host():
    call_command("add_tenant", "erp.example.com", "--connector=rest", "--option=database=old")

    call_command("add_tenant", "erp.example.com", "--connector=rest", "--option=database=a=b")

    assert Tenant.objects.get().options == {"database": "a=b"}


@pytest.mark.parametrize(
    ("arguments", "expected"),
    [
        ("http://erp.example.com --connector=rest", "must use HTTPS"),
        ("user@erp.example.com --connector=rest", "not a host name"),
        ("erp.example.com --connector=unknown", "invalid choice"),
        ("erp.example.com --connector=rest --option=database", "KEY=VALUE"),
    ],
)
def test_add_tenant_refuses_invalid_arguments(arguments, expected):
    with pytest.raises(CommandError, match=expected):
        call_command("add_tenant", *arguments.split())


def test_check_tenant_reports_a_working_erp(tenant, capsys):
    call_command("check_tenant", tenant.host)

    assert capsys.readouterr().out.splitlines() == [
        "The ERP is reachable and supported: ERP stand-in 1.",
        "The ERP's clock agrees with this server's.",
    ]


def test_check_tenant_fails_for_an_unregistered_host(erp_server):
    with pytest.raises(CommandError, match="unknown_tenant"):
        call_command("check_tenant", erp_server.host)


def test_check_tenant_fails_for_an_unavailable_erp(tenant, erp):
    erp.fault_mode = "unavailable"

    with pytest.raises(CommandError, match="erp_unavailable"):
        call_command("check_tenant", tenant.host)


@pytest.mark.parametrize(("offset_seconds", "expected"), [(60, "ahead of"), (-60, "behind")])
def test_check_tenant_fails_for_a_wrong_clock(tenant, monkeypatch, offset_seconds, expected):
    erp_time = timezone.now() + timedelta(seconds=offset_seconds)
    monkeypatch.setattr("dev.fake_erp.session_routes.get_current_time", lambda: erp_time)

    with pytest.raises(CommandError, match=expected):
        call_command("check_tenant", tenant.host)
