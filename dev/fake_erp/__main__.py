"""Serves the ERP stand-in on loopback. docs/erp.md describes its environment variables."""

import argparse
import os
import signal
import sys
import time
from pathlib import Path
from threading import Thread

from dev.fake_erp.model import FakeErp
from dev.fake_erp.server import FakeErpServer
from dev.fake_erp.state_file import load_state, save_state
from dev.seed.catalog_file import add_catalog_file
from dev.seed.generated import add_generated_data
from dev.seed.warehouse import add_warehouse_data

ROOT_DIRECTORY = Path(__file__).resolve().parents[2]
# Exceeds the server's default ERP_TIMEOUT_SECONDS of 12.
LATE_COMMIT_SECONDS = 15
SAVE_INTERVAL_SECONDS = 1
STOP_SIGNALS = {signal.SIGINT, signal.SIGTERM}


def load_seed(erp: FakeErp) -> None:
    add_warehouse_data(erp)
    if catalog_path := os.environ.get("DEV_ERP_CATALOG"):
        add_catalog_file(erp, ROOT_DIRECTORY / catalog_path)
    if sizes := os.environ.get("DEV_ERP_GENERATED"):
        add_generated_data(erp, sizes)


def save_after_writes(server: FakeErpServer, state_file: Path) -> None:
    while server.write_event.wait():
        server.write_event.clear()
        save_state(server.erp, state_file)
        time.sleep(SAVE_INTERVAL_SECONDS)


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.fake_erp", description=__doc__)
    parser.add_argument("--port", type=int, required=True)
    port = parser.parse_args().port
    try:
        erp = FakeErp(load_seed, LATE_COMMIT_SECONDS)
    except ValueError as error:
        sys.exit(str(error))
    state_path = os.environ.get("DEV_ERP_STATE_FILE")
    if state_path and Path(state_path).exists():
        load_state(erp, Path(state_path))

    # Threads inherit the mask, so only `sigwait` receives these signals.
    signal.pthread_sigmask(signal.SIG_BLOCK, STOP_SIGNALS)
    with FakeErpServer(erp, port).serve_in_background() as server:
        if state_path:
            Thread(target=save_after_writes, args=[server, Path(state_path)], daemon=True).start()
        signal.sigwait(STOP_SIGNALS)
    if state_path:
        save_state(erp, Path(state_path))


if __name__ == "__main__":
    main()
