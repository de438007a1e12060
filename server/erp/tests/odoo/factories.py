"""Opens a harness for each fake Odoo, and for the real one at `ODOO_TEST_URL` if that is set.

`ODOO_TEST_URL` has the form http://LOGIN:PASSWORD@HOST:PORT/DATABASE, with an administrator's
login. The tests leave their records in that database.
"""

import atexit
import os
from contextlib import ExitStack, closing, contextmanager
from functools import cache, partial
from urllib.parse import unquote, urlsplit

from erp.tests.odoo.admin import OdooAdmin
from erp.tests.odoo.fake.server import FakeOdoo
from erp.tests.odoo.harness import OdooHarness
from erp.tests.odoo.proxy import OdooProxy, forward_request


@contextmanager
def open_harness(admin, upstream):
    with (
        OdooProxy(upstream).serve_in_background() as proxy,
        closing(OdooHarness(admin, proxy)) as harness,
    ):
        yield harness


@contextmanager
def open_fake_harness(fake_odoo):
    with OdooProxy(fake_odoo.handle_request).serve_in_background() as admin_proxy:
        admin = OdooAdmin(admin_proxy.host, fake_odoo.database_name, *fake_odoo.admin_credentials)
        with open_harness(admin, fake_odoo.handle_request) as harness:
            yield harness


@cache
def connect_real_odoo():
    """Return an `OdooAdmin` and an upstream for the whole run, since Odoo creates users slowly."""
    url = urlsplit(os.environ["ODOO_TEST_URL"])
    upstream = partial(forward_request, f"{url.scheme}://{url.netloc.rpartition('@')[2]}")
    exit_stack = ExitStack()
    atexit.register(exit_stack.close)
    proxy = exit_stack.enter_context(OdooProxy(upstream).serve_in_background())
    credentials = unquote(url.username), unquote(url.password)
    return OdooAdmin(proxy.host, url.path.strip("/"), *credentials), upstream


def open_real_harness():
    return open_harness(*connect_real_odoo())


ODOO_HARNESS_FACTORIES = {
    "fake_odoo_18": lambda: open_fake_harness(FakeOdoo(18)),
    "fake_odoo_19": lambda: open_fake_harness(FakeOdoo(19)),
}
if os.environ.get("ODOO_TEST_URL"):
    ODOO_HARNESS_FACTORIES["real_odoo"] = open_real_harness
