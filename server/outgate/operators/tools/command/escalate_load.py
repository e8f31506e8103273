from outgate.alerts import escalations
from outgate.operators.catalog import EscalationArguments
from outgate.operators.formatting import capitalize_first
from outgate.operators.schemas import ActionCardSchema
from outgate.operators.tools.cards import build_pending_step
from outgate.operators.tools.command.load_text import describe_status
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.result import Confirmation, ToolResult


def escalate_load(context: ToolContext, arguments: EscalationArguments) -> ToolResult:
    load = context.get_load(arguments.load_reference)
    assignee = context.get_user(arguments.assignee) if arguments.assignee else None
    recipient = assignee.display_name if assignee else "all dispatchers"
    reason = capitalize_first(arguments.reason or f"{load.reference} is {describe_status(load)}.")
    subject = f"{load.reference} to {recipient}"

    def post_escalation() -> Confirmation:
        escalations.escalate_load(
            context.asker,
            load,
            reason=reason,
            assignee_id=assignee.id if assignee else None,
            client_id=context.idempotency_key,
        )
        return Confirmation(f"Escalated {subject}")

    return ToolResult(
        body=f"Escalate {subject}?",
        summary=f"Escalate {subject}",
        card=ActionCardSchema(
            title=f"Escalate {load.reference}",
            steps=[build_pending_step(f"Post in the load channel as {context.asker.display_name}")],
            recipient=capitalize_first(recipient),
            text=reason,
        ),
        load_id=load.id,
        execute=post_escalation,
    )
