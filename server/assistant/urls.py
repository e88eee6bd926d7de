from django.urls import path

from assistant.api.views import RunView, VoiceView

urlpatterns = [
    path("ai/run", RunView.as_view()),
    path("ai/voice", VoiceView.as_view()),
]
