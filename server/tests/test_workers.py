import os
import subprocess
import sys
from urllib.parse import urlsplit

import pytest
from django.db import connection

from config import celery_app
from core.tests.helpers import purge_queue, wait_until
from tests.endpoints import send_example_request


@pytest.fixture
def task_names():
    celery_app.loader.import_default_modules()
    return {name for name in celery_app.tasks if not name.startswith("celery.")}


@pytest.fixture
def worker_log(transactional_db, settings, redis_key_prefix, tmp_path):
    """Run a `push` worker with two forked processes on the test database."""
    database_url = urlsplit(os.environ["DATABASE_URL"])
    database_name = connection.settings_dict["NAME"]
    environment = os.environ | {
        "DATABASE_URL": f"postgres://{database_url.netloc}/{database_name}?{database_url.query}",
        "REDIS_KEY_PREFIX": redis_key_prefix,
        "LOG_LEVEL": "INFO",
    }
    purge_queue("push")
    log_path = tmp_path / "worker.log"
    with log_path.open("w") as log_file:
        worker = subprocess.Popen(
            [sys.executable, "-m", "celery", "--app=config", "worker", "-Q", "push", "-c", "2"],
            cwd=settings.BASE_DIR,
            env=environment,
            stderr=log_file,
        )
    yield log_path
    worker.terminate()
    worker.wait()


def wait_for_success_lines(log_path, line_count):
    def list_success_lines():
        return [line for line in log_path.read_text().splitlines() if " succeeded in " in line]

    wait_until(lambda: len(list_success_lines()) >= line_count)
    return list_success_lines()


@pytest.mark.parametrize(
    ("task_name", "queue_name"),
    [
        ("messaging.tasks.relay_message", "push"),
        ("stocktakes.tasks.broadcast_bin_changes", "push"),
        ("stocktakes.tasks.broadcast_count_start", "push"),
        ("bookings.tasks.reconcile_unknown_outcomes", "jobs"),
        ("inventory.tasks.import_catalog", "jobs"),
        ("stocktakes.tasks.create_report", "jobs"),
        ("stocktakes.tasks.mail_report", "jobs"),
    ],
)
def test_pushes_and_long_tasks_use_separate_queues(task_name, queue_name, task_names):
    assert task_name in task_names
    assert celery_app.amqp.router.route({}, task_name)["queue"].name == queue_name


def test_every_scheduled_task_exists(task_names, settings):
    assert {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()} <= task_names


def test_task_log_carries_the_request_id(worker_log, lead_client, tenant):
    response = send_example_request(lead_client, "POST /messages", tenant)

    [line] = wait_for_success_lines(worker_log, 1)

    assert f"[{response['X-Request-ID']}]" in line


def test_forked_processes_query_the_database_without_errors(worker_log, lead_client, tenant):
    for _ in range(40):
        send_example_request(lead_client, "POST /messages", tenant)

    wait_for_success_lines(worker_log, 40)

    assert "Error" not in worker_log.read_text()
