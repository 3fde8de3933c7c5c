"""Writes openapi.json: `python -m dev.export_openapi`."""

import json

from dev.databases import SERVER_DIRECTORY
from plusvalo.app import create_api


def main() -> None:
    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    (SERVER_DIRECTORY / "openapi.json").write_text(f"{document}\n", encoding="utf-8")


if __name__ == "__main__":
    main()
