"""Collects API responses in the format that src/demo/recording.ts reads."""

import json
import re
from collections.abc import Mapping, Sequence
from datetime import date
from itertools import product

from fastapi.testclient import TestClient

from dev.demo.history import ASSETS, PORTFOLIO_NAMES, get_sample_id

Parameters = Mapping[str, str | list[str]]

_UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")
# One page holds a whole list, and a chart has fewer points than on a real account.
_SIZE_PARAMETERS = {"limit": "1000", "maxPoints": "40"}


def _dump_json(value: object) -> str:
    return json.dumps(value, ensure_ascii=False, separators=(",", ":"))


class Recorder:
    def __init__(self, client: TestClient) -> None:
        self.client = client
        self._body_index_by_request: dict[str, int] = {}
        self._body_indexes: dict[str, int] = {}
        self._short_ids = {str(get_sample_id(slug)): slug for slug in [*PORTFOLIO_NAMES, *ASSETS]}

    def set_short_id(self, resource_id: str, short_id: str) -> None:
        self._short_ids[resource_id] = short_id

    def record_get(self, template: str, **values_by_name: Sequence[str | None]) -> None:
        """Record every combination of path and query values. None omits a query parameter."""
        for values in product(*values_by_name.values()):
            arguments = dict(zip(values_by_name, values, strict=True))
            path = template.format(**arguments)
            query = {
                name: value
                for name, value in arguments.items()
                if value is not None and f"{{{name}}}" not in template
            }
            response = self.client.get(path, params=query | _SIZE_PARAMETERS)
            self._store_body("GET", path, query, response.raise_for_status().json())

    def record_post(self, path: str, body: Parameters) -> None:
        response = self.client.post(path, json=body)
        self._store_body("POST", path, body, response.raise_for_status().json())

    def dump_recording(self, today: date) -> str:
        """Return JSON with one request or body a line, which keeps diffs readable."""
        requests = ",\n".join(
            f"{_dump_json(request)}:{body_index}"
            for request, body_index in self._body_index_by_request.items()
        )
        bodies = ",\n".join(self._body_indexes)
        return (
            f'{{"today":"{today}",\n"bodyIndexes":{{\n{requests}\n}},\n"bodies":[\n{bodies}\n]}}\n'
        )

    def _store_body(self, method: str, path: str, parameters: Parameters, body: object) -> None:
        fields = [f"{name}={self._format_value(value)}" for name, value in parameters.items()]
        request = " ".join([method, self._shorten_ids(path), *sorted(fields)])
        body_json = self._shorten_ids(_dump_json(body))
        body_index = self._body_indexes.setdefault(body_json, len(self._body_indexes))
        self._body_index_by_request[request] = body_index

    def _format_value(self, value: str | list[str]) -> str:
        items = [value] if isinstance(value, str) else value
        return ",".join(sorted(map(self._shorten_ids, items)))

    def _shorten_ids(self, text: str) -> str:
        """Replace each UUID, random or not, with a short id that is the same in every run."""
        return _UUID_PATTERN.sub(
            lambda match: self._short_ids.setdefault(match[0], f"id-{len(self._short_ids)}"), text
        )
