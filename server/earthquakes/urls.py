from django.urls import path

from earthquakes.views import EarthquakeDetailView, EarthquakeListView

urlpatterns = [
    path("earthquakes", EarthquakeListView.as_view()),
    path("earthquakes/<slug:id>", EarthquakeDetailView.as_view()),
]
