import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing

from django.db import connection
from rest_framework.test import APIClient

from config import celery_app

WAIT_TIMEOUT_SECONDS = 60


class HttpsApiClient(APIClient):
    """Sends every request as HTTPS, which the server requires."""

    def generic(self, *arguments, **keywords):
        return super().generic(*arguments, **keywords | {"secure": True})


def get_error(response):
    return response.status_code, response.json().get("code")


def call_and_disconnect(action):
    """Call `action`, then return this thread's database connection to the pool."""
    with closing(connection):
        return action()


def run_in_threads(*actions):
    """Run each of `actions` with its own database connection, and return their results."""
    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(call_and_disconnect, actions))


def wait_until(condition):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition is false after {WAIT_TIMEOUT_SECONDS} s."
        time.sleep(0.05)


def purge_queue(queue_name):
    with celery_app.connection_for_write() as broker:
        broker.default_channel.queue_purge(queue_name)
