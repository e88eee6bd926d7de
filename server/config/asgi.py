import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
django_application = get_asgi_application()

# These modules import models, which requires the app registry loaded above.
from assistant.routing import websocket_urlpatterns  # noqa: E402
from core.middleware import BodyLimitMiddleware, RequestLogMiddleware  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": RequestLogMiddleware(BodyLimitMiddleware(django_application)),
        "websocket": URLRouter(websocket_urlpatterns),
    }
)
