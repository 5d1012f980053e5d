"""The API instances, the worker and beat, started with the commands in docs/deployment.md."""

import secrets
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx

from dev.cluster.process import LOOPBACK_HOST, TIMEOUT_SECONDS, ManagedProcess, find_free_port
from dev.cluster.sinks import SmtpSink, WebhookSink, run_smtp_sink, run_webhook_sink

CURRENT_BIN_DIRECTORY = Path(sys.executable).parent
API_COMMAND = ("gunicorn", "--config", "python:kinline.gunicorn_config")
CELERY_COMMAND = ("celery", "--quiet", "--app", "kinline.worker:celery_app")
WORKER_OPTIONS = ("--without-mingle", "--without-gossip", "--without-heartbeat")
WORKER_COMMAND = (*CELERY_COMMAND, "worker", *WORKER_OPTIONS)
BEAT_COMMAND = (*CELERY_COMMAND, "beat")


@dataclass(frozen=True)
class ApiInstance:
    url: str
    process: ManagedProcess

    @property
    def websocket_url(self) -> str:
        return f"ws{self.url.removeprefix('http')}/socket.io/?EIO=4&transport=websocket"


@dataclass(frozen=True, kw_only=True)
class Deployment:
    """`directory` receives the logs and the media. `exit_stack` kills what has been started."""

    directory: Path
    bin_directory: Path
    environment: dict[str, str]
    smtp_sink: SmtpSink
    webhook_sink: WebhookSink
    exit_stack: ExitStack

    def start_api(self, *arguments: str, **variables: str) -> ApiInstance:
        """`arguments` go to gunicorn, and `variables` into its environment."""
        port = find_free_port()
        url = f"http://{LOOPBACK_HOST}:{port}"
        process = self._create_process(
            f"api-{port}", *API_COMMAND, f"--bind={LOOPBACK_HOST}:{port}", *arguments, **variables
        )
        process.is_ready = lambda: _is_live(url)
        return ApiInstance(url, self.exit_stack.enter_context(process))

    def start_worker(self) -> ManagedProcess:
        return self.exit_stack.enter_context(self._create_process("worker", *WORKER_COMMAND))

    def start_beat(self) -> ManagedProcess:
        return self.exit_stack.enter_context(self._create_process("beat", *BEAT_COMMAND))

    def run_command(
        self, program: str, /, *arguments: str, **variables: str
    ) -> subprocess.CompletedProcess[str]:
        return subprocess.run(
            self._build_command(program, arguments),
            cwd=self.directory,
            env=self.environment | variables,
            capture_output=True,
            text=True,
            timeout=TIMEOUT_SECONDS,
        )

    def read_logs(self) -> str:
        return "".join(path.read_text() for path in sorted(self.directory.glob("*.log")))

    def _create_process(
        self, name: str, program: str, /, *arguments: str, **variables: str
    ) -> ManagedProcess:
        return ManagedProcess(
            command=self._build_command(program, arguments),
            log_path=self.directory / f"{name}.log",
            environment=self.environment | variables,
        )

    def _build_command(self, program: str, arguments: tuple[str, ...]) -> list[str | Path]:
        # `poetry -C server install` writes shebangs that are relative to the server directory.
        return [self.bin_directory / "python", self.bin_directory / program, *arguments]


@contextmanager
def create_deployment(
    directory: Path, database_url: str, redis_url: str, bin_directory: Path = CURRENT_BIN_DIRECTORY
) -> Iterator[Deployment]:
    """`bin_directory` belongs to the virtual environment in which Kinline is installed."""
    with run_smtp_sink() as smtp_sink, run_webhook_sink() as webhook_sink, ExitStack() as stack:
        gateway_token = secrets.token_hex()
        yield Deployment(
            directory=directory,
            bin_directory=bin_directory,
            environment={
                "SECRET_KEY": secrets.token_hex(),
                "DATABASE_URL": database_url,
                "REDIS_URL": redis_url,
                "MEDIA_DIRECTORY": "media",
                "MAIL_SERVER": LOOPBACK_HOST,
                "MAIL_PORT": str(smtp_sink.port),
                "MAIL_USE_TLS": "false",
                "MAIL_SENDER": "Kinline <hello@kinline.example>",
                "PUSH_GATEWAY_URL": f"{webhook_sink.url}/push?key={gateway_token}",
                "SMS_GATEWAY_URL": f"{webhook_sink.url}/sms?key={gateway_token}",
                "GATEWAY_TOKEN": gateway_token,
            },
            smtp_sink=smtp_sink,
            webhook_sink=webhook_sink,
            exit_stack=stack,
        )


def _is_live(url: str) -> bool:
    try:
        return httpx.get(f"{url}/health", trust_env=False).is_success
    except httpx.TransportError:
        return False
