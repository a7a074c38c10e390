"""Settings of pytest. Each process has its own database and Redis keys."""

import os

from dev.settings import *

REDIS_KEY_PREFIX = f"altiro-test-{os.getpid()}:"
DATABASES["default"]["TEST"] = {"NAME": f"test_altiro_{os.getpid()}"}
PROVIDER_URLS = {key: f"https://{key.replace('_', '-')}.test" for key in PROVIDER_URLS}
EMAIL_BACKEND = "django.core.mail.backends.locmem.EmailBackend"

CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
