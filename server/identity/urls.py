from django.urls import path

from identity.views import RegistrationView, TokenRefreshView

urlpatterns = [
    path("auth/register", RegistrationView.as_view()),
    path("auth/refresh", TokenRefreshView.as_view()),
]
