"""Photos go to an S3-compatible bucket when S3_BUCKET is set, and otherwise to MEDIA_ROOT."""

from typing import Any

from botocore.config import Config

from config.settings.environment import BASE_DIR, env

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
# A relative URL is resolved against the host of each request.
MEDIA_URL = env.str("MEDIA_URL", default="/media/")

STORAGES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
}

if _bucket_name := env.str("S3_BUCKET", default=""):
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": _bucket_name,
            "access_key": env.str("S3_ACCESS_KEY_ID"),
            "secret_key": env.str("S3_SECRET_ACCESS_KEY"),
            "endpoint_url": env.str("S3_ENDPOINT_URL", default=None),
            "region_name": env.str("S3_REGION", default=None),
            "custom_domain": env.str("S3_PUBLIC_DOMAIN", default=None),
            # Names are unguessable, and a stable URL lets the phone cache the photo.
            "querystring_auth": False,
            "client_config": Config(
                connect_timeout=2, read_timeout=4, retries={"total_max_attempts": 2}
            ),
        },
    }
