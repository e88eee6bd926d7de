from django.urls import path

from billing.views import AppleNotificationView, EntitlementVerificationView, GoogleNotificationView

urlpatterns = [
    path("entitlement/verify", EntitlementVerificationView.as_view()),
    path("notifications/apple", AppleNotificationView.as_view()),
    path("notifications/google", GoogleNotificationView.as_view()),
]
