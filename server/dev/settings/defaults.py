"""Local values for the variables that the production settings require."""

import os

# A named stack has its own database, Redis keys and files.
STACK_NAME = os.environ.get("DEV_STACK_NAME", "")
UPSTREAM_URL = f"http://127.0.0.1:{os.environ.get('DEV_UPSTREAM_PORT', '8001')}"

DEFAULTS = {
    "SECRET_KEY": "development-only-secret-key-that-is-long-enough-for-hs256",
    "ALLOWED_HOSTS": "*",
    "DATABASE_URL": "postgres://postgres:postgres@127.0.0.1:5432/altiro",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "REDIS_KEY_PREFIX": f"altiro-dev-{STACK_NAME}:",
    "EMAIL_URL": "smtp://127.0.0.1:1025",
    "DEFAULT_FROM_EMAIL": "Altiro <no-reply@altiro.example>",
    "LOG_LEVEL": "WARNING",
}

for name, value in DEFAULTS.items():
    os.environ.setdefault(name, value)
