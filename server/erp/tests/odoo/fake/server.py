"""A strict in-process fake of Odoo 18 and 19. test_fake_fidelity.py compares it with a real one."""

import json
import secrets
from email.utils import formatdate
from http.cookies import SimpleCookie
from urllib.parse import parse_qsl

from erp.tests.odoo.fake.errors import OdooError
from erp.tests.odoo.fake.methods import call_method
from erp.tests.odoo.fake.seed import create_database
from erp.tests.odoo.fake.sessions import SessionStore
from erp.tests.odoo.proxy import Response

PATHS_WITHOUT_DATABASE = {"/web/webclient/version_info", "/web/session/authenticate"}


class FakeOdoo:
    """Behaves like an Odoo that serves several databases, which is the harder case."""

    database_name = "warehouse"

    def __init__(self, version):
        self.series = f"{version}.0"
        self.admin_credentials = ("admin", secrets.token_urlsafe())
        self.database = create_database(version, *self.admin_credentials)
        self.session_store = SessionStore(self.database)
        self.rotates_every_session = False

    def handle_request(self, request):
        cookie = SimpleCookie(request.headers.get("Cookie")).get("session_id")
        session_id = cookie.value if cookie else None
        session = self.session_store.get_session(session_id)
        response = self.route_request(request, session)
        if self.rotates_every_session:
            self.session_store.rotate_session(session)
        if session.id != session_id:
            response.headers["Set-Cookie"] = f"session_id={session.id}; HttpOnly; Path=/"
        response.headers["Date"] = formatdate(usegmt=True)
        return response

    def route_request(self, request, session):
        if request.path == f"/web/login?db={self.database_name}":
            session.has_database = True
            return Response(302, headers={"Location": request.path})
        if not session.has_database and request.path not in PATHS_WITHOUT_DATABASE:
            return Response(404)
        if request.path == "/web/login/totp":
            return self.handle_code_form(request, session)
        return self.handle_json_rpc(request, session)

    def handle_code_form(self, request, session):
        html = f'<input type="hidden" name="csrf_token" value="{session.csrf_token}"/>'
        if request.method == "GET":
            return Response(200, html.encode())
        form = dict(parse_qsl(request.body.decode()))
        if form.get("csrf_token") != session.csrf_token:
            return Response(400)
        try:
            self.session_store.check_one_time_code(session, form["totp_token"])
        except OdooError as error:
            return Response(200, f"{html}<p>{error}</p>".encode())
        return Response(303, headers={"Location": "/odoo"})

    def handle_json_rpc(self, request, session):
        body = {"jsonrpc": "2.0", "id": 1}
        try:
            with self.database.open_transaction():
                result = self.call_route(request, session, json.loads(request.body)["params"])
            if result is not None:
                body["result"] = result
        except OdooError as error:
            body["error"] = {"data": {"name": error.name, "message": str(error)}}
        return Response(200, json.dumps(body).encode(), {"Content-Type": "application/json"})

    def call_route(self, request, session, params):
        if request.path == "/web/webclient/version_info":
            return {"server_version": self.series, "server_serie": self.series}
        if request.path == "/web/session/authenticate":
            if params["db"] != self.database_name:
                raise OdooError("AccessError", "Database not found.")
            self.session_store.check_password(session, params["login"], params["password"])
            return {"uid": session.user_id}
        user = self.session_store.get_user(session)
        if request.path == "/web/session/destroy":
            del self.session_store.sessions[session.id]
            return None
        assert request.call_name == f"{params['model']}/{params['method']}"
        return call_method(self.database, user, **params)
