"""Private instances of the server's dependencies, which a test can stop and start."""

import json
import os
import shutil
import signal
import socket
import subprocess
import time
from pathlib import Path

from pytest_httpserver import HTTPServer
from werkzeug import Response

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
TIMEOUT_SECONDS = 90

TASK_OUTPUT = {
    "title": "Call the dentist",
    "description": "",
    "priority": "medium",
    "dueDate": "2027-01-02",
    "dueTime": "17:00",
    "tagNames": [],
    "subtaskTitles": [],
}
PHASE_OUTPUT = {
    "name": "Preparation",
    "startDate": "2027-01-01",
    "tasks": [{**TASK_OUTPUT, "id": 1, "dependsOn": []}],
}
OUTPUTS_BY_SCHEMA_NAME = {
    "CreateOutput": {"title": "Dentist", "tasks": [TASK_OUTPUT]},
    "PlanOutput": {
        "title": "Dentist",
        "deadlineDate": None,
        "deadlineTime": None,
        "phases": [PHASE_OUTPUT],
    },
    "AnalysisOutput": {"summary": "The workload is manageable.", "insights": []},
}


def wait_until(condition, description):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Timed out waiting until {description}.")
        time.sleep(0.05)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_listening(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


class ProcessService:
    def __init__(self, command, *, log_path, port=None, stop_signal=signal.SIGTERM, **options):
        self.log_path = log_path
        self.port = port
        self._command = command
        self._stop_signal = stop_signal
        self._options = options

    def start(self):
        with self.log_path.open("a") as log:
            self._process = subprocess.Popen(self._command, stdout=log, stderr=log, **self._options)
        if self.port is not None:
            wait_until(self._is_ready, f"port {self.port} accepts connections")

    def stop(self):
        self._process.send_signal(self._stop_signal)
        self._process.wait(TIMEOUT_SECONDS)

    def _is_ready(self):
        if self._process.poll() is not None:
            raise RuntimeError(f"{self._command} exited:\n{self.log_path.read_text()}")
        return is_listening(self.port)


def create_postgresql(directory):
    binary_directory = _find_postgresql_directory()
    data_directory = directory / "postgresql"
    data_directory.mkdir()
    # PostgreSQL refuses to run as root.
    user = "nobody" if os.geteuid() == 0 else None
    if user:
        directory.chmod(0o711)
        shutil.chown(data_directory, user)
    options = {"user": user, "cwd": data_directory, "env": {**os.environ, "LC_ALL": "C"}}
    initdb_arguments = ["--auth=trust", "--username=postgres", "--encoding=UTF8", "--no-sync"]
    subprocess.run(
        [binary_directory / "initdb", *initdb_arguments, data_directory],
        check=True,
        stdout=subprocess.DEVNULL,
        **options,
    )
    port = find_free_port()
    return ProcessService(
        [binary_directory / "postgres", "-D", data_directory, "-F", "-k", "", "-p", str(port)],
        log_path=directory / "postgresql.log",
        port=port,
        # SIGINT disconnects the clients; SIGTERM would wait for them.
        stop_signal=signal.SIGINT,
        **options,
    )


def create_redis(directory):
    port = find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    return ProcessService(command, log_path=directory / "redis.log", port=port, cwd=directory)


def create_provider():
    provider = HTTPServer("127.0.0.1", find_free_port(), threaded=True)
    provider.expect_request("/v1/chat/completions").respond_with_handler(_stream_completion)
    return provider


def _stream_completion(request):
    output = OUTPUTS_BY_SCHEMA_NAME[request.json["response_format"]["json_schema"]["name"]]
    chunk = {"choices": [{"delta": {"content": json.dumps(output)}, "finish_reason": "stop"}]}
    body = f"data: {json.dumps(chunk)}\n\ndata: [DONE]\n\n"
    return Response(body, content_type="text/event-stream")


def _find_postgresql_directory():
    """Debian keeps initdb outside PATH."""
    initdb_path = shutil.which("initdb") or max(
        Path("/usr/lib/postgresql").glob("*/bin/initdb"), default=None
    )
    if initdb_path is None:
        raise FileNotFoundError("These tests need PostgreSQL's initdb on PATH.")
    return Path(initdb_path).resolve().parent
