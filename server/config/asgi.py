import gc
import os
from importlib import import_module
from typing import Any

from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import WebsocketDenier
from django.conf import settings
from django.core.asgi import get_asgi_application
from django.urls import re_path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
django_application = get_asgi_application()

# These modules import models, which requires the app registry loaded above.
from assistant.provider import preload_provider_client  # noqa: E402
from assistant.routing import websocket_urlpatterns  # noqa: E402
from core.middleware import BodyLimitMiddleware, MediaTypeMiddleware, RequestLogMiddleware  # noqa: E402

# URLRouter responds with 500 to a path that has no route.
deny_websocket: Any = WebsocketDenier.as_asgi()

application = ProtocolTypeRouter(
    {
        "http": RequestLogMiddleware(MediaTypeMiddleware(BodyLimitMiddleware(django_application))),
        "websocket": URLRouter([*websocket_urlpatterns, re_path("", deny_websocket)]),
    }
)

# Finish importing now instead of during the first request, then exempt the startup objects from
# garbage collection, which would otherwise pause requests to scan them.
import_module(settings.ROOT_URLCONF)
preload_provider_client()
gc.collect()
gc.freeze()
