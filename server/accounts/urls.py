from django.urls import path

from accounts.views import AccountView, LogoutView, SendCodeView, UploadView, VerifyCodeView

urlpatterns = [
    path("auth/code", SendCodeView.as_view()),
    path("auth/verify", VerifyCodeView.as_view()),
    path("auth/logout", LogoutView.as_view()),
    path("me", AccountView.as_view()),
    path("media", UploadView.as_view()),
]
