import os

import django
from channels.routing import ProtocolTypeRouter

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django.setup(set_prefix=False)

# These modules import models, which django.setup() has only now loaded.
from core.asgi import ApiHandler  # noqa: E402
from messaging.routing import websocket_router  # noqa: E402

application = ProtocolTypeRouter({"http": ApiHandler(), "websocket": websocket_router})
