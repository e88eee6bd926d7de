"""Settings of the AI assistant."""

from config.settings.environment import env

AI_BASE_URL: str = env.str("AI_BASE_URL")
AI_API_KEY: str = env.str("AI_API_KEY")
AI_CHAT_MODEL: str = env.str("AI_CHAT_MODEL")
AI_TRANSCRIPTION_MODEL: str = env.str("AI_TRANSCRIPTION_MODEL")

# Maximum request body size in bytes, by path.
AI_REQUEST_BODY_LIMITS = {"/ai/run": 1024 * 1024, "/ai/voice": 3 * 1024 * 1024}

# Names for the OpenAPI enums whose field name is ambiguous.
AI_ENUM_NAME_OVERRIDES: dict[str, str] = {}
