from outgate.loads.labels import describe_load
from outgate.loads.models import LoadStatus
from outgate.operators.catalog import LoadStatusArguments, ToolName
from outgate.operators.schemas import ActionCardSchema
from outgate.operators.tools.cards import build_step
from outgate.operators.tools.command import load_text
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.result import ToolResult, build_call


def get_load_status(context: ToolContext, arguments: LoadStatusArguments) -> ToolResult:
    load = context.get_load(arguments.load_reference)
    driver = context.find_driver(load)
    sentences = [
        f"{load.reference} is {load_text.describe_status(load)}",
        f"The driver is {driver.display_name}" if driver else "It has no driver",
        load_text.describe_eta(context, load),
        load_text.describe_deadline(load),
    ]
    next_tools = [ToolName.SEND_CUSTOMER_UPDATE]
    if load.at_risk or load.status == LoadStatus.STUCK:
        next_tools.append(ToolName.ESCALATE_LOAD)
    if load.status == LoadStatus.DELIVERED:
        next_tools.append(ToolName.GET_INVOICE_STATUS)
    customer_name = context.get_customer_name(load.customer_id)
    return ToolResult(
        body=load_text.add_stale_data_notice(context, f"{'. '.join(filter(None, sentences))}."),
        summary=f"Checked the status of {load.reference}",
        card=ActionCardSchema(
            title=f"Load {load.reference}",
            steps=[
                build_step(customer_name, describe_load(load)),
                load_text.build_data_age_step(context),
            ],
        ),
        load_id=load.id,
        next_calls=[build_call(tool, load_reference=load.reference) for tool in next_tools],
    )
