"""The only settings module. docs/deployment.md describes each environment variable."""

from datetime import timedelta
from pathlib import Path

import django_stubs_ext
import environ
from django_guid.integrations import CeleryIntegration

from config.environment import read_fernet_key, read_required_variable

# Makes Django's generic classes subscriptable at runtime, for type annotations.
django_stubs_ext.monkeypatch()

env = environ.Env()
BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY = read_required_variable("SECRET_KEY")
ERP_TOKEN_KEY = read_fernet_key("ERP_TOKEN_KEY")
ALLOWED_HOSTS = [host.strip() for host in read_required_variable("ALLOWED_HOSTS").split(",")]

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "django_guid",
    "drf_spectacular",
    "rest_framework",
    "accounts",
    "inventory",
    "bookings",
    "messaging",
    "stocktakes",
]
MIDDLEWARE = [
    "django_guid.middleware.guid_middleware",
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "core.middleware.NoStoreMiddleware",
    "core.middleware.RequestValidationMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
# A batch of 200 lines with the longest notes has under 700 KB.
DATA_UPLOAD_MAX_MEMORY_SIZE = 1024 * 1024
AUTH_USER_MODEL = "accounts.User"
AUTHENTICATION_BACKENDS = ["accounts.backends.ErpBackend"]
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = int(timedelta(days=365).total_seconds())
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

DATABASE_POOL_SIZE = env.int("DATABASE_POOL_SIZE", default=20)
DATABASES = {"default": env.db_url_config(read_required_variable("DATABASE_URL"))}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": DATABASE_POOL_SIZE,
    "timeout": 5,
}

# A request holds a database connection while it calls the ERP, so one tenant gets half the pool.
ERP_CONCURRENCY_PER_TENANT = env.int(
    "ERP_CONCURRENCY_PER_TENANT", default=max(1, DATABASE_POOL_SIZE // 2)
)
# Covers all ERP calls of one request. The app aborts a request after 15 s.
ERP_TIMEOUT_SECONDS = env.float("ERP_TIMEOUT_SECONDS", default=12)
# The longest time in which an ERP can still commit a request that it has received.
ERP_COMMIT_WINDOW_SECONDS = env.float("ERP_COMMIT_WINDOW_SECONDS", default=300)

REDIS_URL = read_required_variable("REDIS_URL")
# Separates installations that share one Redis database.
REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", default="tallybin")

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            "prefix": f"{REDIS_KEY_PREFIX}:channels",
            "hosts": [
                {
                    "address": REDIS_URL,
                    # With a timeout, redis-py calls asyncio.wait_for(). In Python 3.11 that can
                    # discard a cancellation, which leaves a closed socket's consumer running.
                    "socket_timeout": None,
                    "socket_keepalive": True,
                    # Includes the event loop's backlog when hundreds of sockets open or close.
                    "socket_connect_timeout": 5,
                    "max_connections": 2000,
                }
            ],
        },
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:celery:",
    "socket_connect_timeout": 1,
    # By default, a request that enqueues a task would wait 6 s for a Redis that is down.
    "max_retries": 0,
}
CELERY_TASK_IGNORE_RESULT = True
# Each queue has its own worker, so a task that waits for an ERP or a mail server delays no push.
CELERY_TASK_DEFAULT_QUEUE = "jobs"
CELERY_TASK_ROUTES = {
    "messaging.tasks.relay_message": {"queue": "push"},
    "*.tasks.broadcast_*": {"queue": "push"},
}
CELERY_BEAT_SCHEDULE = {
    # A run expires when the next one is due, so a worker that was busy or down runs only one.
    task: {"task": task, "schedule": interval, "options": {"expires": interval.total_seconds()}}
    for task, interval in {
        "accounts.tasks.purge_expired_sessions": timedelta(hours=1),
        "bookings.tasks.reconcile_unknown_outcomes": timedelta(seconds=30),
        "inventory.tasks.refresh_active_catalogs": timedelta(minutes=1),
        "messaging.tasks.purge_stale_registrations": timedelta(hours=1),
        "stocktakes.tasks.purge_expired_presences": timedelta(hours=1),
    }.items()
}

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.StrictJsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["djangorestframework_camel_case.render.CamelCaseJSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "core.error_handlers.handle_api_exception",
    "COERCE_DECIMAL_TO_STRING": False,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}
SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(hours=12)}
SPECTACULAR_SETTINGS = {
    "TITLE": "Tallybin API",
    "VERSION": "1.0.0",
    "DESCRIPTION": "Every path also responds 405 to another method, "
    "and 406 or 415 to a media type other than JSON.",
    "COMPONENT_SPLIT_REQUEST": True,
    "CAMELIZE_NAMES": True,
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
    ],
}

STORAGES = {
    "default": {
        "BACKEND": env.str(
            "STORAGE_BACKEND", default="django.core.files.storage.FileSystemStorage"
        ),
        "OPTIONS": env.json("STORAGE_OPTIONS", default={}),
    }
}
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))

vars().update(env.email_url("EMAIL_URL", default="smtp://localhost:25"))
EMAIL_TIMEOUT = 30
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default="tallybin@localhost")

DJANGO_GUID = {
    "GUID_HEADER_NAME": "X-Request-ID",
    "INTEGRATIONS": [CeleryIntegration(use_django_logging=True)],
}
LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "filters": {"request_id": {"()": "django_guid.log_filters.CorrelationId"}},
    "formatters": {
        "default": {"format": "%(asctime)s %(levelname)s [%(correlation_id)s] %(name)s %(message)s"}
    },
    "handlers": {
        "console": {
            "class": "logging.StreamHandler",
            "filters": ["request_id"],
            "formatter": "default",
        }
    },
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="INFO")},
    "loggers": {"django_guid": {"level": "WARNING"}},
}
