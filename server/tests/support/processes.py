"""Runs the server's real processes on loopback, for the tests and benchmarks that need more than a test client."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Mapping
from pathlib import Path
from typing import Self

import requests

SERVER_DIRECTORY = Path(__file__).parents[2]


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until(condition: Callable[[], object], description: str, timeout_seconds: float = 120) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {timeout_seconds} s until {description}.")
        time.sleep(0.05)


def is_listening(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


class Process:
    """A command in its own process group, so that killing it also ends its children."""

    def __init__(self, command: list[str], settings: Mapping[str, str], log_path: Path) -> None:
        self.command = command
        self.environment = {"PATH": os.environ["PATH"], **get_postgresql_environment(), **settings}
        self.log_path = log_path

    def start(self) -> None:
        with self.log_path.open("a") as log:
            self.process = subprocess.Popen(
                self.command, cwd=SERVER_DIRECTORY, env=self.environment, stdout=log, stderr=log, process_group=0
            )

    def kill(self) -> None:
        if self.process.poll() is None:
            os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()

    def __enter__(self) -> Self:
        try:
            self.start()
        except BaseException:
            self.kill()
            raise
        return self

    def __exit__(self, *_exception: object) -> None:
        self.kill()


def get_postgresql_environment() -> dict[str, str]:
    """libpq's variables. No other variable is inherited, so that the caller's own settings cannot leak in."""
    return {name: value for name, value in os.environ.items() if name.startswith("PG")}


class ApiProcess(Process):
    """gunicorn with its production settings."""

    def __init__(self, settings: Mapping[str, str], log_path: Path, application: str = "dropslip:create_app()") -> None:
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        command = [sys.executable, "-m", "gunicorn", "--bind", f"127.0.0.1:{self.port}", application]
        super().__init__(command, settings, log_path)

    def start(self) -> None:
        super().start()
        wait_until(self.is_healthy, f"{self.url} answers")

    def is_healthy(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"gunicorn exited with code {self.process.returncode}:\n{self.log_path.read_text()}")
        try:
            return requests.get(f"{self.url}/health", timeout=60).ok
        except requests.ConnectionError:
            return False


class WorkerProcess(Process):
    """A Celery worker with beat."""

    def __init__(self, settings: Mapping[str, str], log_path: Path) -> None:
        options = ["--beat", "--schedule", str(log_path.with_suffix(".schedule")), "--concurrency", "2"]
        super().__init__(
            [sys.executable, "-m", "celery", "--app", "dropslip.worker", "worker", *options], settings, log_path
        )


class RedisProcess(Process):
    def __init__(self, log_path: Path) -> None:
        self.port = find_free_port()
        self.url = f"redis://127.0.0.1:{self.port}/0"
        super().__init__(["redis-server", "--bind", "127.0.0.1", "--port", str(self.port), "--save", ""], {}, log_path)

    def start(self) -> None:
        super().start()
        wait_until(lambda: is_listening(self.port), f"{self.url} accepts connections")
