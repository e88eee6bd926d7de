from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

from tests.deployment.deployment import Deployment


@pytest.fixture(scope="session")
def deployment():
    # PostgreSQL may run as another user, who cannot enter pytest's temporary directory.
    with TemporaryDirectory() as directory, ExitStack() as exit_stack:
        yield Deployment(Path(directory), exit_stack)
