from django.urls import path

from assistant.views import AskView, DailySummaryView

urlpatterns = [
    path("assistant/ask", AskView.as_view()),
    path("daily-summary", DailySummaryView.as_view()),
]
