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
