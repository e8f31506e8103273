from outgate.operators.catalog import DocumentRequestArguments
from outgate.operators.document_requests import (
    DOCUMENT_NAMES,
    list_document_requests,
    open_document_request,
)
from outgate.operators.schemas import ActionCardSchema
from outgate.operators.sharing import list_shareable_files
from outgate.operators.tools.cards import build_pending_step, build_warning
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.result import Confirmation, ToolError, ToolResult


def request_document(context: ToolContext, arguments: DocumentRequestArguments) -> ToolResult:
    load = context.get_load(arguments.load_reference)
    kind = arguments.document_kind
    driver = context.find_driver(load)
    if not driver:
        raise ToolError(f"{load.reference} has no driver to ask.")

    document = f"the {DOCUMENT_NAMES[kind]} for {load.reference}"
    text = (
        f"@{driver.display_name} please add {document} here. Sent for {context.asker.display_name}."
    )
    warnings = []
    if list_shareable_files(context.conversation, [load.id], kind):
        warnings.append("The load already has one on file")
    if list_document_requests(load.org_id, load.id, kind):
        warnings.append("It was already requested")
    summary = f"Ask {driver.display_name} for {document}"

    def ask_driver() -> Confirmation:
        open_document_request(context, load, kind, driver, text)
        return Confirmation(f"Asked {driver.display_name} for {document}")

    return ToolResult(
        body=". ".join([*warnings, f"{summary}?"]),
        summary=summary,
        card=ActionCardSchema(
            title=f"Request the {DOCUMENT_NAMES[kind]}",
            steps=[*map(build_warning, warnings), build_pending_step("Ask in the load channel")],
            recipient=driver.display_name,
            text=text,
        ),
        load_id=load.id,
        execute=ask_driver,
    )
