"""The server as it is deployed: production settings, uvicorn, Celery, PostgreSQL and Redis."""

import json
import os
import secrets
import subprocess
import sys
import uuid
from types import SimpleNamespace

import requests
from pytest_httpserver import HTTPServer

from tests.deployment import services
from tests.store_mocks import AppStoreMock, PlayStoreMock

# The header that the TLS-terminating proxy adds.
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}
PROMPT = "call the dentist tomorrow at 5pm"


class Deployment:
    def __init__(self, directory, exit_stack):
        self._directory = directory
        self._exit_stack = exit_stack
        self.postgresql = self._start(services.create_postgresql(directory))
        self.redis = self._start(services.create_redis(directory))
        self.provider = self._start(services.create_provider())
        self.environment = {**os.environ, **self._start_stores(), **self._build_environment()}
        self.run_command("migrate").check_returncode()

        port = services.find_free_port()
        self.url = f"http://127.0.0.1:{port}"
        self.worker = self._start_module("celery", "--app=config", "worker", "--pool=solo")
        self.server = self._start_module(
            "uvicorn", "config.asgi:application", f"--port={port}", port=port
        )

    def run_command(self, *arguments, **variables):
        """Run manage.py. A variable set to None is removed from the environment."""
        environment = {**self.environment, **variables}
        return subprocess.run(
            [sys.executable, "manage.py", *arguments],
            cwd=services.SERVER_DIRECTORY,
            env={name: value for name, value in environment.items() if value is not None},
            capture_output=True,
            text=True,
        )

    def post(self, path, body, headers=PROXY_HEADERS):
        return requests.post(self.url + path, json=body, headers=headers, timeout=60)

    def register_install(self):
        """Return the request headers of a new install."""
        tokens = self.post("/auth/register", {"installId": str(uuid.uuid4())}).json()
        return {**PROXY_HEADERS, "Authorization": f"Bearer {tokens['access']}"}

    def subscribe_install(self, original_transaction_id):
        """Return the request headers of a new install with an active subscription."""
        headers = self.register_install()
        receipt = self.app_store.set_subscription(originalTransactionId=original_transaction_id)
        body = {"store": "apple", "receipt": receipt}
        self.post("/entitlement/verify", body, headers).raise_for_status()
        return headers

    def run_assistant(self, headers):
        body = {"mode": "create", "prompt": PROMPT, "tz": "UTC", "now": "2027-01-01T09:00:00Z"}
        return self.post("/ai/run", body, {**headers, "X-Request-Id": str(uuid.uuid4())})

    def _start(self, service):
        service.start()
        self._exit_stack.callback(service.stop)
        return service

    def _start_module(self, module, *arguments, port=None):
        service = services.ProcessService(
            [sys.executable, "-m", module, *arguments],
            log_path=self._directory / f"{module}.log",
            port=port,
            cwd=services.SERVER_DIRECTORY,
            env=self.environment,
        )
        return self._start(service)

    def _start_stores(self):
        """Start the store mocks and return the environment variables that refer to them."""
        mock_server = self._start(HTTPServer("127.0.0.1", threaded=True))
        store_settings = SimpleNamespace()
        self.app_store = AppStoreMock(mock_server, store_settings)
        PlayStoreMock(mock_server, store_settings)
        file_contents = {
            "APPLE_PRIVATE_KEY_PATH": store_settings.APPLE_PRIVATE_KEY.encode(),
            "APPLE_ROOT_CERTIFICATE_PATHS": store_settings.APPLE_ROOT_CERTIFICATES[0],
            "GOOGLE_SERVICE_ACCOUNT_PATH": json.dumps(
                store_settings.GOOGLE_SERVICE_ACCOUNT
            ).encode(),
        }
        for name, content in file_contents.items():
            (self._directory / name).write_bytes(content)
        return {
            **{name: str(self._directory / name) for name in file_contents},
            "STORE_MOCK_URL": store_settings.GOOGLE_API_URL,
            "APPLE_APP_ID": "1234567890",
            "APPLE_ISSUER_ID": "test-issuer",
            "APPLE_KEY_ID": "test-key-id",
            "GOOGLE_PUSH_AUDIENCE": "https://api.example.com/notifications/google",
            "GOOGLE_PUSH_SERVICE_ACCOUNT_EMAIL": "push@example.com",
        }

    def _build_environment(self):
        return {
            "DJANGO_SETTINGS_MODULE": "tests.deployment.settings",
            "SECRET_KEY": secrets.token_urlsafe(50),
            "ALLOWED_HOSTS": "127.0.0.1",
            "DATABASE_URL": f"postgres://postgres@127.0.0.1:{self.postgresql.port}/postgres",
            "DATABASE_POOL_TIMEOUT_SECONDS": "2",
            "REDIS_URL": f"redis://127.0.0.1:{self.redis.port}/0",
            "AI_BASE_URL": self.provider.url_for("/v1"),
            "AI_DAILY_QUOTA": "1000000",
            "STORAGE_BACKEND": "django.core.files.storage.FileSystemStorage",
            "STORAGE_OPTIONS": json.dumps({"location": str(self._directory / "files")}),
            "EMAIL_BACKEND": "anymail.backends.test.EmailBackend",
            "DEFAULT_FROM_EMAIL": "server@example.com",
            "OPERATOR_EMAIL": "operator@example.com",
        }
