from django.urls import path

from communes.views import CommuneListView, NearestCommuneView

urlpatterns = [
    path("communes", CommuneListView.as_view()),
    path("communes/nearest", NearestCommuneView.as_view()),
]
