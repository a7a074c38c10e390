from django.urls import path

from notifications.views import DeviceView, InboxView

urlpatterns = [
    path("devices/<uuid:id>", DeviceView.as_view()),
    path("devices/<uuid:id>/notifications", InboxView.as_view()),
]
