"""Settings for pytest and for static tools. No external service but PostgreSQL is configured."""

import os

os.environ.setdefault("DATABASE_URL", "postgres:///postgres")
os.environ.update(
    SECRET_KEY="test-secret-key-that-is-long-enough-for-hs256",
    AI_BASE_URL="http://provider.invalid/v1",
    AI_API_KEY="test-key",
    AI_CHAT_MODEL="test-chat-model",
    AI_TRANSCRIPTION_MODEL="test-transcription-model",
)

from config.settings.base import *

# Concurrent test runs share one PostgreSQL server.
DATABASES["default"]["TEST"] = {"NAME": f"lanewise_test_{os.getpid()}"}

RATE_LIMIT_STORAGE_URL = "memory://"
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_TASK_ALWAYS_EAGER = True
STORAGES = {"default": {"BACKEND": "django.core.files.storage.InMemoryStorage"}}
OPERATOR_EMAIL = "operator@example.com"

# The app_store and play_store fixtures point these at local mocks.
APPLE_APP_ID = 1234567890
APPLE_ISSUER_ID = "test-issuer"
APPLE_KEY_ID = "test-key-id"
APPLE_PRIVATE_KEY = ""
APPLE_ROOT_CERTIFICATES: list[bytes] = []
APPLE_API_URLS: dict[str, str] = {}
GOOGLE_SERVICE_ACCOUNT: dict[str, str] = {}
GOOGLE_PUSH_AUDIENCE = "https://api.example.com/notifications/google"
GOOGLE_PUSH_SERVICE_ACCOUNT_EMAIL = "push@example.com"
GOOGLE_API_URL = ""
GOOGLE_CERTIFICATES_URL = ""
