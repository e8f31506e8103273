from outgate.alerts.customer_emails import record_email_request
from outgate.loads.models import Load, LoadStatus
from outgate.operators.catalog import CustomerUpdateArguments
from outgate.operators.formatting import format_time, punctuate_sentence, quote_excerpt
from outgate.operators.schemas import ActionCardSchema
from outgate.operators.tools.cards import build_pending_step
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.emails import compose_email, send_email_for_asker
from outgate.operators.tools.result import Confirmation, ToolError, ToolResult

STATUS_SENTENCES = {
    LoadStatus.MOVING: "Your container is on its way.",
    LoadStatus.STUCK: "Your container is delayed. We will confirm a new time as soon as we can.",
    LoadStatus.DELIVERED: "Your container has been delivered.",
    LoadStatus.CANCELLED: "This load has been cancelled.",
}


def send_customer_update(context: ToolContext, arguments: CustomerUpdateArguments) -> ToolResult:
    load = context.get_load(arguments.load_reference)
    customer = context.customers_by_id.get(load.customer_id)
    if not customer or not customer.email:
        raise ToolError(f"The customer of {load.reference} has no email address on the platform.")
    recipient = customer.email
    update = punctuate_sentence(arguments.message or _describe_progress(context, load))
    heading = f"Update on load {load.reference}, container {load.container}"
    text = compose_email(context, f"{heading}:", update)
    subject = f"{customer.name} about {load.reference}"

    def email_update() -> Confirmation:
        send_email_for_asker(context, recipient, heading, text)
        record_email_request(context.asker, load.customer_id, load.id)
        return Confirmation(f"Emailed {subject}")

    return ToolResult(
        body=f"Email {subject}? The update says {quote_excerpt(update)}",
        summary=f"Email {subject}",
        card=ActionCardSchema(
            title="Customer update",
            steps=[build_pending_step("Email the update")],
            recipient=recipient,
            text=text,
        ),
        load_id=load.id,
        execute=email_update,
    )


def _describe_progress(context: ToolContext, load: Load) -> str:
    """The stuck reason is an internal note, so it is left out."""
    sentence = STATUS_SENTENCES[load.status]
    if load.status == LoadStatus.MOVING and load.eta and load.eta > context.now:
        return f"{sentence} We expect it {format_time(load.eta, context.zone)}."
    return sentence
