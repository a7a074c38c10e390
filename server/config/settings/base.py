from config.settings.environment import env

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "drf_spectacular",
    "core",
    "communes",
    "sources",
    "photos",
    "accounts",
    "realtime",
    "notifications",
    "earthquakes",
    "weather",
    "transport",
    "pharmacies",
    "indicators",
    "movies",
    "news",
    "community",
    "moderation",
    "assistant",
    "home",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    # Sync-only and last, so the whole chain runs in one thread instead of switching at each step.
    "core.logs.log_requests",
]
APPEND_SLASH = False
ROOT_URLCONF = "config.urls"

DATABASES = {"default": env.db_url("DATABASE_URL")}
if pool_size := env.int("DATABASE_POOL_SIZE", default=0):
    DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
    DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
        "min_size": 1,
        "max_size": pool_size,
        "max_idle": 30,
        # Shorter than the app's 10 s request timeout, so the app receives the 503.
        "timeout": 5,
        # Bounds the pool's reconnection backoff; the next request starts a new attempt.
        "reconnect_timeout": 5,
    }
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Error details are in English. Text for users is rendered under `translation.override`.
LANGUAGE_CODE = "en"
DEFAULT_USER_LANGUAGE = "es"
LANGUAGES = [("es", "Español"), ("en", "English")]
TIME_ZONE = "America/Santiago"
