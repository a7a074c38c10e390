from django.db import models


class ProviderStatus(models.Model):
    key = models.CharField(primary_key=True, max_length=40)
    last_success_at = models.DateTimeField(null=True)
    next_attempt_at = models.DateTimeField(null=True)
    # Consecutive failures since the last success.
    failure_count = models.PositiveIntegerField(default=0)
    last_error = models.TextField(blank=True)
