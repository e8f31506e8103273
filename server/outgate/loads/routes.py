from apiflask import APIBlueprint
from flask import Response

from outgate.accounts.authentication import current_user
from outgate.conversations.schemas import ConversationSchema
from outgate.conversations.service import get_or_create_load_channel
from outgate.conversations.summaries import get_conversation_summary
from outgate.database_json import build_page_response
from outgate.loads import directory, listing, service
from outgate.loads.schemas import (
    CustomerPageSchema,
    LanePageSchema,
    LoadDetailSchema,
    LoadListQuery,
    LoadPageSchema,
    NameListQuery,
)

blueprint = APIBlueprint("loads", __name__)


@blueprint.get("/loads")
@blueprint.input(LoadListQuery, location="query", arg_name="query")
@blueprint.output(LoadPageSchema)
def list_loads(query: LoadListQuery) -> Response:
    """List the org's loads. With `text`, an exact reference or container number comes first."""
    # Read first, so that the items are at least as recent as `synced_at`.
    synced_at = service.get_synced_at(current_user.org_id)
    json_items = listing.list_loads_as_json(current_user, query)
    return build_page_response(json_items, query.limit, synced_at=synced_at)


@blueprint.get("/loads/<identifier:load_id>")
@blueprint.output(LoadDetailSchema)
def get_load(load_id: str) -> LoadDetailSchema:
    """Return a load with the files and operator actions that the current user can read."""
    return service.get_load_detail(current_user, load_id)


@blueprint.post("/loads/<identifier:load_id>/channel")
@blueprint.output(ConversationSchema)
def open_load_channel(load_id: str) -> ConversationSchema:
    """Return the load's channel, which is created on first use. The caller does not join it."""
    channel = get_or_create_load_channel(service.get_load(current_user.org_id, load_id))
    return get_conversation_summary(current_user, channel.id)


@blueprint.get("/customers")
@blueprint.input(NameListQuery, location="query", arg_name="query")
@blueprint.output(CustomerPageSchema)
def list_customers(query: NameListQuery) -> CustomerPageSchema:
    """List the org's customers by name."""
    items = directory.list_customers(current_user.org_id, query)
    return CustomerPageSchema.from_items(items, query, lambda customer: customer.id)


@blueprint.get("/lanes")
@blueprint.input(NameListQuery, location="query", arg_name="query")
@blueprint.output(LanePageSchema)
def list_lanes(query: NameListQuery) -> LanePageSchema:
    """List the distinct lanes of the org's loads by name."""
    items = directory.list_lanes(current_user.org_id, query)
    return LanePageSchema.from_items(items, query, lambda lane: lane.name)
