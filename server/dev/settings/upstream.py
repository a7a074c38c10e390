"""Settings of the stand-in process, which serves the providers' formats and the control routes."""

from dev.settings import *

ROOT_URLCONF = "dev.upstream.urls"
MIDDLEWARE = ["dev.upstream.faults.inject_faults"]
LOGGING["loggers"]["django.server"] = {"handlers": [], "level": "CRITICAL"}
