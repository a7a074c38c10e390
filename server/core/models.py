from django.db import models


class RateLimitHit(models.Model):
    """One counted use of a rate-limited action."""

    key_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField(db_index=True)

    class Meta:
        indexes = (models.Index(fields=["key_hash", "expires_at"]),)
