from apiflask import APIBlueprint

from outgate.accounts.authentication import current_user
from outgate.home import service
from outgate.home.schemas import HomeSchema

blueprint = APIBlueprint("home", __name__)


@blueprint.get("/home")
@blueprint.output(HomeSchema)
def get_home() -> HomeSchema:
    """Return the current user's load counts, unresolved escalations and unread threads."""
    return service.get_home(current_user)
