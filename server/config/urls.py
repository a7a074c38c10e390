from django.urls import include, path

urlpatterns = [
    path("", include("home.urls")),
    path("", include("core.urls")),
    path("", include("communes.urls")),
    path("", include("sources.urls")),
    path("", include("earthquakes.urls")),
    path("", include("weather.urls")),
    path("", include("transport.urls")),
    path("", include("pharmacies.urls")),
    path("", include("indicators.urls")),
    path("", include("movies.urls")),
    path("", include("news.urls")),
    path("", include("community.urls")),
    path("", include("accounts.urls")),
    path("", include("notifications.urls")),
    path("", include("moderation.urls")),
    path("", include("assistant.urls")),
]

handler400 = "core.error_handlers.handle_bad_request"
handler404 = "core.error_handlers.handle_not_found"
handler500 = "core.error_handlers.handle_server_error"
