from django.urls import path

from sources.views import SourceListView

urlpatterns = [path("sources", SourceListView.as_view())]
