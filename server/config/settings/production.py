"""The default settings module. docs/deployment.md describes each environment variable."""

import json
from pathlib import Path

from config.settings.base import *
from config.settings.environment import env

ALLOWED_HOSTS: list[str] = env.list("ALLOWED_HOSTS")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

REDIS_URL: str = env.str("REDIS_URL")
RATE_LIMIT_STORAGE_URL = REDIS_URL
CELERY_BROKER_URL = REDIS_URL
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL]},
    }
}

APPLE_APP_ID: int = env.int("APPLE_APP_ID")
APPLE_ISSUER_ID: str = env.str("APPLE_ISSUER_ID")
APPLE_KEY_ID: str = env.str("APPLE_KEY_ID")
APPLE_PRIVATE_KEY = Path(env.str("APPLE_PRIVATE_KEY_PATH")).read_text()
APPLE_ROOT_CERTIFICATES = [
    Path(path).read_bytes() for path in env.list("APPLE_ROOT_CERTIFICATE_PATHS")
]
APPLE_API_URLS = {
    "Production": "https://api.storekit.apple.com",
    "Sandbox": "https://api.storekit-sandbox.apple.com",
}

GOOGLE_SERVICE_ACCOUNT = json.loads(Path(env.str("GOOGLE_SERVICE_ACCOUNT_PATH")).read_text())
GOOGLE_PUSH_AUDIENCE: str = env.str("GOOGLE_PUSH_AUDIENCE")
GOOGLE_PUSH_SERVICE_ACCOUNT_EMAIL: str = env.str("GOOGLE_PUSH_SERVICE_ACCOUNT_EMAIL")
GOOGLE_API_URL = "https://androidpublisher.googleapis.com"
GOOGLE_CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v1/certs"

STORAGES = {
    "default": {"BACKEND": env.str("STORAGE_BACKEND"), "OPTIONS": env.json("STORAGE_OPTIONS")}
}
EMAIL_BACKEND: str = env.str("EMAIL_BACKEND")
ANYMAIL = env.json("ANYMAIL", default={})
DEFAULT_FROM_EMAIL: str = env.str("DEFAULT_FROM_EMAIL")
OPERATOR_EMAIL: str = env.str("OPERATOR_EMAIL")
