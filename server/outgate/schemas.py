"""Base classes for request, response and socket payloads."""

import re
from typing import Annotated, Any

from pydantic import BaseModel, ConfigDict, Field, ValidationInfo, field_validator
from pydantic.alias_generators import to_camel

from outgate.errors import ErrorCode, InvalidRequestError

# PostgreSQL text cannot hold NUL or an unpaired surrogate.
UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")
MAX_POSTGRES_INTEGER = 2**31 - 1
# The return value of a route that answers 204.
NO_CONTENT = ""

Identifier = Annotated[str, Field(min_length=1, max_length=200)]
Revision = Annotated[int, Field(ge=0, le=MAX_POSTGRES_INTEGER)]


class OutputSchema(BaseModel):
    """Sent to clients in camelCase. `model_validate` accepts a model instance."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        validate_by_alias=False,
        from_attributes=True,
        json_schema_mode_override="serialization",
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:  # noqa: ANN401  # Forwarded unchanged.
        """APIFlask asks for validation mode, which fails if two fields nest the same model."""
        kwargs["mode"] = "serialization"
        return super().model_json_schema(*args, **kwargs)


class InputSchema(BaseModel):
    """Received from clients in camelCase."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)

    @field_validator("*", mode="before")
    @classmethod
    def reject_unstorable_text(cls, value: object, info: ValidationInfo) -> object:
        for item in value if isinstance(value, list) else [value]:
            if isinstance(item, str) and UNSTORABLE_CHARACTER.search(item):
                raise InvalidRequestError(
                    ErrorCode.INVALID_CHARACTER,
                    f"{info.field_name} contains a NUL or an unpaired surrogate",
                )
        return value
