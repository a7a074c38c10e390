from urllib.parse import quote

from rest_framework import serializers

from movies.selectors import Listing
from movies.source import SITE_URL


class MovieListingSerializer(serializers.Serializer):
    id = serializers.CharField()
    movie_id = serializers.CharField(source="movie.id")
    title = serializers.CharField(source="movie.title")
    rating = serializers.CharField(source="movie.rating", allow_blank=True)
    runtime_minutes = serializers.IntegerField(source="movie.runtime_minutes", allow_null=True)
    poster_url = serializers.CharField(source="movie.poster_url", allow_blank=True)
    cinema = serializers.CharField(source="cinema.name")
    cinema_address = serializers.CharField(source="cinema.address", allow_blank=True)
    cinema_url = serializers.SerializerMethodField()
    city = serializers.CharField(source="city.code")
    format = serializers.CharField(allow_blank=True)
    language = serializers.CharField(allow_blank=True)
    showtimes = serializers.ListField(child=serializers.DateTimeField())

    def get_cinema_url(self, listing: Listing) -> str:
        return f"{SITE_URL}cartelera/{quote(listing.cinema.slug, safe='')}"


class CinemaCitySerializer(serializers.Serializer):
    code = serializers.CharField(source="commune.code")
    name = serializers.CharField(source="commune.name")
    time_zone = serializers.CharField(source="commune.time_zone.key")
    distance_km = serializers.FloatField(help_text="Zero for the city of the given commune.")
    cinema_count = serializers.IntegerField()


class MoviePosterSerializer(serializers.Serializer):
    id = serializers.CharField()
    title = serializers.CharField()
    poster_url = serializers.CharField(allow_blank=True)


class MoviesTileSerializer(serializers.Serializer):
    city = CinemaCitySerializer(help_text="The nearest city that has a cinema.")
    movies = MoviePosterSerializer(many=True)
