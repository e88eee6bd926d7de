"""Settings of the AI assistant. The provider and its models have no defaults."""

from django.core.exceptions import ImproperlyConfigured

from config.settings.environment import env

AI_BASE_URL: str = env.str("AI_BASE_URL")
AI_API_KEY: str = env.str("AI_API_KEY")
AI_CHAT_MODEL: str = env.str("AI_CHAT_MODEL")
AI_TRANSCRIPTION_MODEL: str = env.str("AI_TRANSCRIPTION_MODEL")
# One deadline for all provider calls of a request.
AI_TIMEOUT_SECONDS: float = env.float("AI_TIMEOUT_SECONDS", default=25)

if not AI_BASE_URL.startswith(("http://", "https://")):
    raise ImproperlyConfigured("AI_BASE_URL must start with http:// or https://.")
if not (AI_API_KEY and AI_CHAT_MODEL and AI_TRANSCRIPTION_MODEL):
    raise ImproperlyConfigured("AI_API_KEY, AI_CHAT_MODEL and AI_TRANSCRIPTION_MODEL must be set.")
if not 0 < AI_TIMEOUT_SECONDS < 30:
    raise ImproperlyConfigured("AI_TIMEOUT_SECONDS must be positive and below the app's 30.")

# Maximum request body size in bytes, by path.
AI_REQUEST_BODY_LIMITS = {"/ai/run": 2 * 1024 * 1024, "/ai/voice": 3 * 1024 * 1024}

# Names for the OpenAPI enums whose field name is ambiguous.
AI_ENUM_NAME_OVERRIDES: dict[str, str] = {
    "AssistantMode": "assistant.types.Mode",
    "ProposalMode": "assistant.api.proposal_serializers.PROPOSAL_MODES",
    "ReportMode": "assistant.api.report_serializers.REPORT_MODES",
    "TaskPriority": "workload.tasks.Priority",
    "TaskStatus": "assistant.types.TaskStatus",
    "VoiceIntent": "assistant.types.VoiceIntent",
    "RiskLevel": "assistant.api.report_serializers.RISK_LEVELS",
    "WorkloadReasonKind": "workload.reasons.ReasonKind",
    "RecommendationAction": "workload.ranking.Action",
    "RecommendationReason": "workload.ranking.RecommendationReason",
}
