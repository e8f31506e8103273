from apiflask import APIBlueprint

from outgate.accounts.authentication import current_user
from outgate.operators import directory
from outgate.operators.schemas import OperatorPageSchema

blueprint = APIBlueprint("operators", __name__)


@blueprint.get("/operators")
@blueprint.output(OperatorPageSchema)
def list_operators() -> OperatorPageSchema:
    """List the four operators of the current user's org."""
    return OperatorPageSchema(items=directory.list_operators(current_user.org_id), next_cursor=None)
