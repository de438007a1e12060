import secrets
import subprocess
import sys

import pytest
from cryptography.fernet import Fernet
from django.conf import settings

# `check` opens no connection.
REQUIRED_VARIABLES = {
    "SECRET_KEY": secrets.token_hex(32),
    "ERP_TOKEN_KEY": Fernet.generate_key().decode(),
    "ALLOWED_HOSTS": "tallybin.example.com",
    "DATABASE_URL": "postgres:///unused",
    "REDIS_URL": "redis://localhost:1/0",
}


def run_deployment_check(environment):
    return subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level=WARNING"],
        cwd=settings.BASE_DIR,
        env=environment,
        capture_output=True,
        text=True,
    )


def get_startup_error(environment):
    result = run_deployment_check(environment)
    assert result.returncode != 0
    return result.stderr


def test_deployment_check_is_clean_with_only_the_required_variables():
    result = run_deployment_check(REQUIRED_VARIABLES)

    assert result.stderr + result.stdout == "System check identified no issues (0 silenced).\n"


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_stops_the_start(name):
    environment = {key: value for key, value in REQUIRED_VARIABLES.items() if key != name}

    assert f"Set the {name} environment variable." in get_startup_error(environment)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_empty_variable_stops_the_start(name):
    environment = REQUIRED_VARIABLES | {name: ""}

    assert f"Set the {name} environment variable." in get_startup_error(environment)


@pytest.mark.parametrize("key", ["not a key", "dG9vIHNob3J0", "clé"])
def test_malformed_erp_token_key_stops_the_start(key):
    environment = REQUIRED_VARIABLES | {"ERP_TOKEN_KEY": key}

    assert "ERP_TOKEN_KEY must be 32 bytes in URL-safe Base64." in get_startup_error(environment)
