from django.urls import path

from moderation.views import DismissView, HideView, QueueView, ReportView, SuspendAuthorView

urlpatterns = [
    path("reports", ReportView.as_view()),
    path("moderation/reports", QueueView.as_view()),
    path("moderation/reports/<uuid:id>/hide", HideView.as_view()),
    path("moderation/reports/<uuid:id>/dismiss", DismissView.as_view()),
    path("moderation/reports/<uuid:id>/suspend-author", SuspendAuthorView.as_view()),
]
