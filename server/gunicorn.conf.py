"""gunicorn's settings. It reads this file when it starts in this directory: `gunicorn 'dropslip:create_app()'`."""

import gc
import os

from gunicorn.arbiter import Arbiter  # type: ignore[import-untyped]  # gunicorn is untyped.

bind = "127.0.0.1:8000"
# A gevent worker holds thousands of open sockets, where a threaded worker needs a thread for each.
worker_class = "gevent"
worker_connections = 10_000
# Longer than a proxy's idle timeout, so that the proxy never reuses a connection that gunicorn is closing.
keepalive = 75
control_socket_disable = True


def on_starting(server: Arbiter) -> None:
    if server.cfg.workers > 1 and not os.environ.get("REDIS_URL"):
        raise RuntimeError(
            f"workers={server.cfg.workers} requires REDIS_URL: without it, a socket receives only "
            "the messages of its own worker process."
        )


def post_worker_init(_worker: object) -> None:
    # Each full collection would otherwise pause every request to walk the modules and models, which are never freed.
    gc.freeze()
    gc.set_threshold(20_000)
