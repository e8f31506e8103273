from outgate.conversations.service import get_or_create_dm
from outgate.messages.schemas import MAX_BODY_LENGTH
from outgate.operators.catalog import TeamMessageArguments
from outgate.operators.formatting import capitalize_first, quote_excerpt
from outgate.operators.posting import post_operator_message
from outgate.operators.schemas import ActionCardSchema
from outgate.operators.tools.cards import build_pending_step
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.result import Confirmation, ToolError, ToolResult


def send_team_message(context: ToolContext, arguments: TeamMessageArguments) -> ToolResult:
    recipient = context.get_user(arguments.recipient)
    if recipient.id == context.asker.id:
        raise ToolError("I can only message someone other than you.", can_retry=False)
    text = f"Sent for {context.asker.display_name}: {capitalize_first(arguments.message)}"
    if len(text) > MAX_BODY_LENGTH:
        reason = f"A message can have up to {MAX_BODY_LENGTH:,} characters."
        raise ToolError(reason, can_retry=False)
    reference = arguments.load_reference
    load_id = context.get_load(reference).id if reference else None
    subject = recipient.display_name + (f" about {reference}" if reference else "")

    def post_direct_message() -> Confirmation:
        dm = get_or_create_dm(context.asker, {recipient.id})
        post_operator_message(context.operator.id, dm.id, text, load_id=load_id)
        return Confirmation(f"Messaged {subject}")

    return ToolResult(
        body=f"Send {quote_excerpt(arguments.message)} to {subject}?",
        summary=f"Message {subject}",
        card=ActionCardSchema(
            title="Send a message",
            steps=[
                build_pending_step(f"Post in your direct message with {recipient.display_name}")
            ],
            recipient=arguments.recipient,
            text=text,
        ),
        load_id=load_id,
        execute=post_direct_message,
    )
