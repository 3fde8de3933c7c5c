"""Base types of request and response bodies."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints

from plusvalo.domain.values import JSON_CONFIG

# One line of a user's text: trimmed, not empty, without control characters.
TextLine = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, pattern=r"^[^\x00-\x1f\x7f]*$")
]


class ApiModel(BaseModel):
    """A JSON body in camelCase. `model_validate` also accepts an object with equal attributes."""

    model_config = JSON_CONFIG | ConfigDict(from_attributes=True)
