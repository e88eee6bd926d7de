import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import pytest
import requests

from tests.deployment.services import wait_until

CLIENT_COUNT = 8
SUCCESS = (200, None)


@contextmanager
def generate_load(deployment, headers):
    """Send AI requests from several threads, and yield the growing list of (status, code)."""
    outcomes = []
    stop_event = threading.Event()

    def send_requests():
        while not stop_event.wait(0.05):
            response = deployment.run_assistant(headers)
            outcomes.append((response.status_code, response.json().get("error", {}).get("code")))

    with ThreadPoolExecutor(CLIENT_COUNT) as executor:
        futures = [executor.submit(send_requests) for _ in range(CLIENT_COUNT)]
        try:
            yield outcomes
        finally:
            stop_event.set()
        for future in futures:
            future.result()


def wait_for_consecutive_outcomes(outcomes, expected_outcome):
    wait_until(
        lambda: outcomes[-2 * CLIENT_COUNT :] == [expected_outcome] * 2 * CLIENT_COUNT,
        f"every client receives {expected_outcome}",
    )


@pytest.mark.parametrize(
    ("service_name", "expected_failure", "expected_health_status"),
    [
        ("postgresql", (503, "service_unavailable"), 503),
        ("redis", (503, "service_unavailable"), 503),
        ("provider", (502, "provider_unavailable"), 200),
    ],
)
def test_outage_under_load_gives_clear_errors_then_recovers(
    deployment, service_name, expected_failure, expected_health_status
):
    service = getattr(deployment, service_name)

    with generate_load(deployment, deployment.subscribe_install("3000")) as outcomes:
        wait_for_consecutive_outcomes(outcomes, SUCCESS)
        service.stop()
        try:
            wait_for_consecutive_outcomes(outcomes, expected_failure)
            health_status = requests.get(f"{deployment.url}/health").status_code
        finally:
            service.start()
        wait_for_consecutive_outcomes(outcomes, SUCCESS)

    assert set(outcomes) == {SUCCESS, expected_failure}
    assert health_status == expected_health_status
