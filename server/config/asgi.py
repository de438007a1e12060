import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
http_application = get_asgi_application()

# The router imports models, which get_asgi_application() has only now loaded.
from messaging.routing import websocket_router  # noqa: E402

application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_router})
