"""The health check for load balancers and process supervisors."""

from apiflask import APIBlueprint
from redis import RedisError
from sqlalchemy import select

from outgate.accounts.authentication import allow_anonymous
from outgate.config import get_settings
from outgate.errors import ErrorCode, UnavailableError
from outgate.extensions import db
from outgate.redis_access import create_redis_client
from outgate.schemas import OutputSchema

blueprint = APIBlueprint("health", __name__)


class HealthSchema(OutputSchema):
    status: str


@blueprint.get("/health")
@blueprint.output(HealthSchema)
@allow_anonymous
def get_health() -> HealthSchema:
    """Answer 200 when PostgreSQL and Redis answer."""
    db.session.execute(select(1))
    try:
        with create_redis_client(get_settings()) as redis:
            redis.ping()
    except RedisError as error:
        raise UnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "Redis is unavailable") from error
    return HealthSchema(status="ok")
