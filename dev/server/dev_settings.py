"""Development settings: no key, Redis or store account. dev/scripts/startBackend.ts loads them."""

import os
from pathlib import Path

DATA_DIRECTORY = os.environ.get("DEV_DATA_DIRECTORY", Path(__file__).resolve().parents[1] / ".data")
STAND_IN_PROVIDER_PORT = os.environ.get("STAND_IN_PROVIDER_PORT", "8001")

ENVIRONMENT_DEFAULTS = {
    "SECRET_KEY": "development-secret-key-that-protects-nothing",
    "AI_BASE_URL": f"http://127.0.0.1:{STAND_IN_PROVIDER_PORT}/v1",
    "AI_API_KEY": "stand-in",
    "AI_CHAT_MODEL": "stand-in",
    "AI_TRANSCRIPTION_MODEL": "stand-in",
    "AI_DAILY_QUOTA": "1000000",
}
for name, value in ENVIRONMENT_DEFAULTS.items():
    os.environ.setdefault(name, value)

from corsheaders.defaults import default_headers

from config.settings.base import *

ALLOWED_HOSTS = ["*"]

# The browser preview is served from another origin.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = [*default_headers, "x-request-id"]
CORS_EXPOSE_HEADERS = ["Retry-After"]

RECEIPT_VERIFIERS = dict.fromkeys(RECEIPT_VERIFIERS, "stand_in_verifier.StandInVerifier")
RATE_LIMITS = dict.fromkeys(RATE_LIMITS, "1000/second")

RATE_LIMIT_STORAGE_URL = "memory://"
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_TASK_ALWAYS_EAGER = True

STORAGES = {
    "default": {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {"location": DATA_DIRECTORY},
    }
}
EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"
OPERATOR_EMAIL = "operator@example.com"

# One line per request would bury Expo's interactive output.
LOGGING["loggers"]["core"]["level"] = LOGGING["loggers"]["assistant"]["level"] = "WARNING"
