"""Production settings with the stores' addresses replaced by a local mock."""

from config.settings.production import *

STORE_MOCK_URL = env.str("STORE_MOCK_URL")
APPLE_API_URLS = {name: f"{STORE_MOCK_URL}/{name}" for name in APPLE_API_URLS}
GOOGLE_API_URL = STORE_MOCK_URL
GOOGLE_CERTIFICATES_URL = f"{STORE_MOCK_URL}/certs"

RATE_LIMITS = dict.fromkeys(RATE_LIMITS, "1000/second")
