"""The health check for load balancers and process supervisors."""

from apiflask import APIBlueprint
from redis import Redis, RedisError
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from outgate.accounts.authentication import allow_anonymous
from outgate.config import get_settings
from outgate.errors import ErrorCode, UnavailableError
from outgate.extensions import db
from outgate.schemas import OutputSchema

blueprint = APIBlueprint("health", __name__)


class HealthSchema(OutputSchema):
    status: str


@blueprint.get("/health")
@blueprint.output(HealthSchema)
@allow_anonymous
def get_health() -> HealthSchema:
    """Answer 200 when PostgreSQL and Redis answer."""
    try:
        db.session.execute(select(1))
        with Redis.from_url(get_settings().redis_url, socket_timeout=2) as redis:
            redis.ping()
    except OperationalError as error:
        raise UnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "PostgreSQL is down") from error
    except RedisError as error:
        raise UnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "Redis is down") from error
    return HealthSchema(status="ok")
