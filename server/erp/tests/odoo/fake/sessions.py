import secrets
import time
from dataclasses import dataclass, field

from erp.tests.odoo.fake.errors import OdooError
from erp.tests.odoo.one_time_codes import TIME_STEP_SECONDS, generate_one_time_code

COOLDOWN_FAILURE_COUNT = 10
MAX_CODE_ATTEMPTS = {18: float("inf"), 19: 5}


@dataclass
class Session:
    id: str = field(default_factory=secrets.token_urlsafe)
    csrf_token: str = field(default_factory=secrets.token_hex)
    has_database: bool = False
    user_id: int | None = None
    # The user whose password was correct, and whose one-time code is outstanding.
    pending_user_id: int | None = None


class SessionStore:
    """All requests come from one address, so all users share `failure_count`."""

    def __init__(self, database):
        self.database = database
        self.sessions = {}
        self.failure_count = 0
        self.code_attempt_count = 0

    def get_session(self, session_id):
        session = self.sessions.get(session_id) or Session()
        self.sessions[session.id] = session
        return session

    def rotate_session(self, session):
        del self.sessions[session.id]
        session.id = secrets.token_urlsafe()
        self.sessions[session.id] = session

    def get_user(self, session):
        if session.user_id is None:
            raise OdooError("odoo.http.SessionExpiredException", "Session expired")
        return self.database.get_record("res.users", session.user_id)

    def check_password(self, session, username, password):
        users = self.database.search("res.users", login=username, password=password)
        self.record_attempt(bool(users), "Access Denied")
        session.pending_user_id = users[0]["id"]
        if not users[0]["totp_secret"]:
            self.finish_sign_in(session)

    def check_one_time_code(self, session, code):
        self.code_attempt_count += 1
        if self.code_attempt_count > MAX_CODE_ATTEMPTS[self.database.version]:
            raise OdooError("AccessDenied", "You reached the limit of code verifications")
        secret = self.database.get_record("res.users", session.pending_user_id)["totp_secret"]
        valid_codes = [
            generate_one_time_code(secret, time.time() + step * TIME_STEP_SECONDS)
            for step in (-1, 0, 1)
        ]
        self.record_attempt("".join(code.split()) in valid_codes, "Verification failed")
        self.finish_sign_in(session)

    def record_attempt(self, is_correct, failure_message):
        if self.failure_count >= COOLDOWN_FAILURE_COUNT:
            raise OdooError("AccessDenied", "Too many login failures, please wait a bit.")
        self.failure_count = 0 if is_correct else self.failure_count + 1
        if not is_correct:
            raise OdooError("AccessDenied", failure_message)

    def finish_sign_in(self, session):
        session.user_id = session.pending_user_id
        session.has_database = True
        self.rotate_session(session)
