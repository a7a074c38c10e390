from django.urls import path

from pharmacies.views import PharmaciesView

urlpatterns = [path("pharmacies", PharmaciesView.as_view())]
