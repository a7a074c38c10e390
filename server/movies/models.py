from django.db import models

MAX_TEXT_LENGTH = 300


class Cinema(models.Model):
    # Cinemark's id.
    id = models.CharField(primary_key=True, max_length=MAX_TEXT_LENGTH)
    name = models.CharField(max_length=MAX_TEXT_LENGTH)
    slug = models.CharField(max_length=MAX_TEXT_LENGTH)
    address = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    commune_code = models.CharField(max_length=5)
    # When its showtimes were last stored.
    fetched_at = models.DateTimeField(null=True)


class Movie(models.Model):
    # Cinemark's `corporateId`, which all formats of a film share.
    id = models.CharField(primary_key=True, max_length=MAX_TEXT_LENGTH)
    title = models.CharField(max_length=MAX_TEXT_LENGTH)
    rating = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    runtime_minutes = models.PositiveSmallIntegerField(null=True)
    poster_url = models.URLField(max_length=MAX_TEXT_LENGTH, blank=True)


class Showtime(models.Model):
    cinema = models.ForeignKey(Cinema, models.CASCADE, related_name="showtimes")
    movie = models.ForeignKey(Movie, models.CASCADE, related_name="showtimes")
    starts_at = models.DateTimeField()
    format = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    language = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
