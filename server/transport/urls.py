from django.urls import path

from transport.views import FuelPricesView, RestrictionsView, SubwayView, TrafficAlertsView

urlpatterns = [
    path("fuel-prices", FuelPricesView.as_view()),
    path("subway", SubwayView.as_view()),
    path("restrictions", RestrictionsView.as_view()),
    path("traffic-alerts", TrafficAlertsView.as_view()),
]
