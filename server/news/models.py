from django.db import models

from news.outlets import OUTLETS

MAX_URL_LENGTH = 600
MAX_TITLE_LENGTH = 300


class NewsItem(models.Model):
    """A headline. The article's text is copyrighted and is never stored."""

    url = models.URLField(max_length=MAX_URL_LENGTH, unique=True)
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    outlet_key = models.CharField(max_length=40)
    published_at = models.DateTimeField(db_index=True)

    @property
    def source(self) -> str:
        return OUTLETS[self.outlet_key].name
