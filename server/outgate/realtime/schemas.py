from outgate.errors import ErrorDetailSchema
from outgate.schemas import OutputSchema


class EventErrorSchema(OutputSchema):
    """The answer to a client event that failed."""

    event: str
    client_id: str | None
    error: ErrorDetailSchema
