"""Re-encrypts all data under the first of ENCRYPTION_KEYS: `python -m plusvalo.rotate_keys`."""

from plusvalo.features.keys.service import rotate_encryption_key
from plusvalo.production import create_production_context


def main() -> None:
    with create_production_context().session_factory() as session:
        print(f"Re-encrypted {rotate_encryption_key(session)} values")


if __name__ == "__main__":
    main()
