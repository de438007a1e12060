import base64
import secrets
import time
from contextlib import suppress
from dataclasses import dataclass

import pytest

from erp.connectors.odoo.client import OdooClient
from erp.errors import (
    InvalidCredentialsError,
    InvalidOneTimeCodeError,
    OneTimeCodeRequiredError,
    SignInThrottledError,
)
from erp.tests.odoo.fake.sessions import COOLDOWN_FAILURE_COUNT, MAX_CODE_ATTEMPTS
from erp.tests.odoo.harness import OdooHarness
from erp.tests.odoo.one_time_codes import TIME_STEP_SECONDS, generate_one_time_code

# A code has six digits.
INCORRECT_CODE = "1234567"


@dataclass
class Account:
    harness: OdooHarness
    username: str
    password: str
    secret: str

    def sign_in(self, one_time_code=""):
        connector = self.harness.create_connector()
        return connector.authenticate_user(self.username, self.password, one_time_code)

    def generate_unused_code(self):
        """Odoo 19 refuses the current code, which the enrollment has used."""
        return generate_one_time_code(self.secret, time.time() + TIME_STEP_SECONDS)


def create_account(harness):
    username, password = harness.admin.create_user("operator")
    client = OdooClient(harness.create_connector())
    user = client.connector.authenticate_user(username, password)
    secret = base64.b32encode(secrets.token_bytes(20)).decode()
    # Odoo 18 reads the code and the password from a field, and Odoo 19 from the context.
    code = {"code": generate_one_time_code(secret, time.time())}
    wizard_values = {"user_id": int(user.id), "secret": secret, **code}
    wizard_id = client.call_method("auth_totp.wizard", "create", wizard_values)
    dialog = client.call_method("auth_totp.wizard", "enable", [wizard_id], context=code)
    model, record_ids = dialog["res_model"], [dialog["res_id"]]
    client.call_method(model, "write", record_ids, {"password": password})
    client.call_method(model, "run_check", record_ids, context={"password": password})
    return Account(harness, username, password, secret)


@pytest.fixture
def account(harness):
    return create_account(harness)


def test_password_alone_requires_the_code(account):
    with pytest.raises(OneTimeCodeRequiredError):
        account.sign_in()


@pytest.mark.parametrize("separator", ["", " "])
def test_password_and_code_sign_in(account, separator):
    code = account.generate_unused_code()

    user = account.sign_in(code[:3] + separator + code[3:])

    assert user.display_name == account.username


@pytest.mark.parametrize("code", [INCORRECT_CODE, "abc"])
def test_incorrect_code_is_refused(account, code):
    with pytest.raises(InvalidOneTimeCodeError):
        account.sign_in(code)


def test_correct_code_does_not_replace_the_password(account):
    account.password = "incorrect"

    with pytest.raises(InvalidCredentialsError):
        account.sign_in(account.generate_unused_code())


def test_requests_for_the_code_do_not_start_the_cooldown(account):
    for _ in range(COOLDOWN_FAILURE_COUNT):
        with suppress(OneTimeCodeRequiredError):
            account.sign_in()

    assert account.sign_in(account.generate_unused_code()).can_count


def test_limit_of_code_attempts_is_reported_as_throttling(fake_harness):
    account = create_account(fake_harness)
    for _ in range(MAX_CODE_ATTEMPTS[19]):
        with suppress(InvalidOneTimeCodeError):
            account.sign_in(INCORRECT_CODE)

    with pytest.raises(SignInThrottledError):
        account.sign_in(account.generate_unused_code())
