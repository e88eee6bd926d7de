from datetime import UTC, datetime

MAX_PROMPT_LENGTH = 4_000
MAX_OPEN_TASK_COUNT = 2_000
MAX_AUDIO_BYTE_COUNT = 2 * 1024 * 1024
MAX_AUDIO_SECONDS = 60

# A proposed task must satisfy the limits of the app's task schema.
MAX_TITLE_LENGTH = 200
MAX_DESCRIPTION_LENGTH = 5_000
MAX_TAG_NAME_LENGTH = 30
MAX_PHASE_NAME_LENGTH = 40

MAX_PROPOSED_TASK_COUNT = 50
MAX_REPLY_LENGTH = 600
MAX_INSIGHT_COUNT = 4

# Time zone conversion overflows near the ends of the datetime range.
MIN_DATETIME = datetime(100, 1, 1, tzinfo=UTC)
MAX_DATETIME = datetime(9000, 1, 1, tzinfo=UTC)
