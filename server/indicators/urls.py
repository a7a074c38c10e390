from django.urls import path

from indicators.views import IndicatorsView

urlpatterns = [path("indicators", IndicatorsView.as_view())]
