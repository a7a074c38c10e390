from django.db import models


class IndicatorCode(models.TextChoices):
    UF = "uf"
    DOLLAR = "dolar"
    UTM = "utm"


class IndicatorValue(models.Model):
    code = models.CharField(max_length=5, choices=IndicatorCode)
    date = models.DateField()
    value = models.DecimalField(max_digits=10, decimal_places=2)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["code", "date"], name="unique_indicator_date"),
        )
