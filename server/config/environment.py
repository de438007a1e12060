"""Reads the environment variables without which the server must not start."""

import os

from cryptography.fernet import Fernet
from django.core.exceptions import ImproperlyConfigured


def read_required_variable(name: str) -> str:
    value = os.environ.get(name, "").strip()
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable.")
    return value


def read_fernet_key(name: str) -> str:
    key = read_required_variable(name)
    try:
        Fernet(key)
    except ValueError as error:
        raise ImproperlyConfigured(f"{name} must be 32 bytes in URL-safe Base64.") from error
    return key
