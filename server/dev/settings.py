from pydantic import SecretStr

from plusvalo.core.settings import Settings


def create_development_settings(database_url: str) -> Settings:
    """Return settings with public keys, and with sign-in limits that suit automated runs."""
    return Settings(
        database_url=database_url,
        session_secret=SecretStr("development-session-secret-not-for-production"),
        encryption_keys=[SecretStr("development-encryption-key-not-for-production")],
        lookup_key=SecretStr("development-lookup-key-not-for-production"),
        hourly_codes_per_address=15,
        hourly_codes_per_client=1000,
    )
