class ProviderError(Exception):
    """An outside service failed. The message is safe to log: it holds no URL or user data."""
