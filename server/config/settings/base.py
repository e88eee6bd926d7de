"""Settings common to every environment. External services are configured in production.py."""

from datetime import timedelta
from typing import Any

from celery.schedules import crontab

from config.settings.assistant import *
from config.settings.environment import env

DEBUG = False
SECRET_KEY: str = env.str("SECRET_KEY")
ROOT_URLCONF = "config.urls"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

INSTALLED_APPS = [
    # simplejwt imports the models of these two apps.
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "drf_spectacular",
    "anymail",
    "identity",
    "billing",
    "crash_reports",
    "assistant",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

DATABASES: dict[str, dict[str, Any]] = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {}).update(
    connect_timeout=3,
    pool={
        "min_size": 1,
        "max_size": env.int("DATABASE_POOL_SIZE", default=8),
        "timeout": env.float("DATABASE_POOL_TIMEOUT_SECONDS", default=10),
        # Bounds the pool's exponential backoff, so that it reconnects soon after an outage.
        "reconnect_timeout": 3,
    },
)

# Maximum request body size in bytes, by path.
REQUEST_BODY_LIMITS = {"/crash-reports": 32 * 1024, **AI_REQUEST_BODY_LIMITS}
DEFAULT_REQUEST_BODY_LIMIT = 64 * 1024
# Every accepted body fits in memory, so prompts and audio never reach a temporary file.
DATA_UPLOAD_MAX_MEMORY_SIZE = FILE_UPLOAD_MAX_MEMORY_SIZE = max(REQUEST_BODY_LIMITS.values())
FILE_UPLOAD_HANDLERS = ["django.core.files.uploadhandler.MemoryFileUploadHandler"]

RATE_LIMITS: dict[str, str] = {
    "registration": env.str("REGISTRATION_RATE_LIMIT", default="30/hour"),
    "token_refresh": "120/minute",
    "receipt_verification": "20/minute",
    "store_notification": "600/minute",
    "crash_report": env.str("CRASH_REPORT_RATE_LIMIT", default="20/hour"),
    "ai_request": env.str("AI_RATE_LIMIT", default="12/minute"),
}
AI_DAILY_QUOTA: int = env.int("AI_DAILY_QUOTA", default=200)

APP_BUNDLE_ID = "app.lanewise"
PLANS_BY_PRODUCT_ID = {"lanewise.premium.monthly": "monthly", "lanewise.premium.yearly": "yearly"}
STORE_TIMEOUT_SECONDS = 3
RECEIPT_VERIFIERS = {
    "apple": "billing.stores.apple.AppleVerifier",
    "google": "billing.stores.google.GoogleVerifier",
}

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": [
        "rest_framework_simplejwt.authentication.JWTStatelessUserAuthentication"
    ],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "core.error_handlers.handle_api_exception",
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(hours=1),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=90),
    "USER_ID_CLAIM": "sub",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Lanewise API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "ErrorCode": "core.errors.ErrorCode",
        "EntitlementStatus": "billing.models.EntitlementStatus",
        "Plan": "billing.models.Plan",
        "Store": "billing.models.Store",
        **AI_ENUM_NAME_OVERRIDES,
    },
}

CELERY_TASK_ACKS_LATE = True
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = {
    "process-daily-crash-reports": {
        "task": "crash_reports.tasks.process_daily_reports",
        "schedule": crontab(hour=0, minute=10),
    }
}

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": "core.log_format.JsonFormatter"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "json"}},
    # Libraries log client addresses and request content below WARNING.
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "django": {"handlers": [], "level": "ERROR"},
        "uvicorn": {"handlers": [], "propagate": True},
        "uvicorn.error": {"level": "WARNING"},
        "uvicorn.access": {"handlers": [], "propagate": False},
        **{name: {"level": "INFO"} for name in ("core", "billing", "assistant", "crash_reports")},
    },
}
