"""Development settings: the production settings, local defaults, and the stand-ins."""

import os

from dev.settings.defaults import STACK_NAME, UPSTREAM_URL

# isort: split

from config.settings import *
from dev.clock import shift_clock

shift_clock(offset_seconds=float(os.environ.get("DEV_CLOCK_OFFSET_SECONDS", "0")))

if STACK_NAME:
    DATABASES["default"]["NAME"] += f"_{STACK_NAME}"

USES_SAMPLE_DATA = STACK_NAME != "live"
if USES_SAMPLE_DATA:
    PROVIDER_URLS = {key: f"{UPSTREAM_URL}/{key}" for key in PROVIDER_URLS}
    CINEMARK_REQUEST_DELAY_SECONDS = 0

# Uploaded photos, the email outbox and recorded pushes.
DEV_DATA_DIRECTORY = BASE_DIR / ".data" / (STACK_NAME or "default")
MEDIA_ROOT = DEV_DATA_DIRECTORY / "media"
EMAIL_BACKEND = "dev.mail.OutboxBackend"
PUSH_GATEWAY = "dev.push.FakePushGateway"

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
ROOT_URLCONF = "dev.urls"
SECURE_SSL_REDIRECT = False

# Only the browser preview needs CORS.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_ALLOW_HEADERS = ["authorization", "content-type", "x-device-id"]
CORS_EXPOSE_HEADERS = ["retry-after"]
