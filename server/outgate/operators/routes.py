from uuid import UUID

from apiflask import APIBlueprint

from outgate.accounts.authentication import current_user
from outgate.operators import decisions, directory, listing
from outgate.operators.schemas import (
    DecisionRequest,
    OperatorActionSchema,
    OperatorPageSchema,
    PostedActionPageSchema,
)

blueprint = APIBlueprint("operators", __name__)


@blueprint.get("/operators")
@blueprint.output(OperatorPageSchema)
def list_operators() -> OperatorPageSchema:
    """List the four operators of the current user's org, described for that user's role."""
    operators = directory.list_operators(current_user.org_id)
    items = [directory.serialize_operator(operator, current_user.role) for operator in operators]
    return OperatorPageSchema(items=items, next_cursor=None)


@blueprint.get("/operator-actions/waiting")
@blueprint.output(PostedActionPageSchema)
def list_waiting_approvals() -> PostedActionPageSchema:
    """List the actions that wait for the current user's decision, newest first."""
    items = listing.list_waiting_approvals(current_user)
    return PostedActionPageSchema(items=items, next_cursor=None)


@blueprint.post("/operator-actions/<uuid:action_id>/decision")
@blueprint.input(DecisionRequest, arg_name="body")
@blueprint.output(OperatorActionSchema)
def decide_operator_action(action_id: UUID, body: DecisionRequest) -> OperatorActionSchema:
    """Approve or reject an action that the current user requested.

    An approved action runs in the background; `message:update` carries its result.
    """
    action = decisions.decide_action(current_user, action_id, body.decision)
    return OperatorActionSchema.model_validate(action)


@blueprint.post("/operator-actions/<uuid:action_id>/retry")
@blueprint.output(OperatorActionSchema)
def retry_operator_action(action_id: UUID) -> OperatorActionSchema:
    """Run a failed action again. A write that was never approved asks for approval first."""
    return OperatorActionSchema.model_validate(decisions.retry_action(current_user, action_id))
