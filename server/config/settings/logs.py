import logging
from typing import Any

from config.settings.environment import env

# Python otherwise prints a warning as unredacted plain text.
logging.captureWarnings(True)

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": "core.logs.RedactingFormatter"}},
    "handlers": {
        "console": {"class": "logging.StreamHandler", "formatter": "json"},
        "discard": {"class": "logging.NullHandler"},
    },
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="INFO")},
    "loggers": {
        # Below these levels they log raw paths, which `core.logs.log_requests` replaces.
        "django": {"handlers": [], "level": "ERROR"},
        "uvicorn": {"handlers": [], "propagate": True},
        "uvicorn.error": {"level": "WARNING"},
        "uvicorn.access": {"handlers": ["discard"], "propagate": False},
        # At INFO it logs every run of every periodic task.
        "celery": {"level": "WARNING"},
        # Reports a dead pool process. Without a handler here, Celery adds a plain-text one.
        "multiprocessing": {"handlers": ["console"], "propagate": False},
    },
}
