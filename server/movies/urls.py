from django.urls import path

from movies.views import CinemaCitiesView, MoviesView

urlpatterns = [
    path("movies", MoviesView.as_view()),
    path("movies/cities", CinemaCitiesView.as_view()),
]
