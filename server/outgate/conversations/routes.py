from uuid import UUID

from apiflask import APIBlueprint, EmptySchema
from flask import Response

from outgate.accounts.authentication import current_user
from outgate.conversations import members, service, summaries, user_state
from outgate.conversations.schemas import (
    ChannelUpdateRequest,
    ConversationCreateRequest,
    ConversationListQuery,
    ConversationPageSchema,
    ConversationSchema,
    ConversationVersionPageSchema,
    MembersAddRequest,
    NotifyPrefRequest,
    NotifyPrefSchema,
    ReadPositionPageSchema,
)
from outgate.database_json import build_page_response
from outgate.schemas import NO_CONTENT

blueprint = APIBlueprint("conversations", __name__)


@blueprint.get("/conversations")
@blueprint.input(ConversationListQuery, location="query", arg_name="query")
@blueprint.output(ConversationPageSchema)
def list_conversations(query: ConversationListQuery) -> Response:
    """List the conversations that the current user can read."""
    json_items = summaries.list_conversations_as_json(current_user, query)
    return build_page_response(json_items, query.limit)


@blueprint.get("/conversations/versions")
@blueprint.output(ConversationVersionPageSchema)
def list_conversation_versions() -> Response:
    """List the version of every joined conversation, for the app's periodic check."""
    json_items = summaries.list_versions_as_json(current_user)
    return build_page_response(json_items, limit=len(json_items))


@blueprint.post("/conversations")
@blueprint.input(ConversationCreateRequest, arg_name="body")
@blueprint.output(ConversationSchema)
def create_conversation(body: ConversationCreateRequest) -> ConversationSchema:
    """Create a channel, or return the DM of these participants. The caller is added."""
    conversation = service.create_conversation(current_user, body)
    return summaries.get_conversation_summary(current_user, conversation.id)


@blueprint.get("/conversations/<uuid:conversation_id>")
@blueprint.output(ConversationSchema)
def get_conversation(conversation_id: UUID) -> ConversationSchema:
    """Return one conversation."""
    return summaries.get_conversation_summary(current_user, conversation_id)


@blueprint.patch("/conversations/<uuid:conversation_id>")
@blueprint.input(ChannelUpdateRequest, arg_name="body")
@blueprint.output(ConversationSchema)
def update_channel(conversation_id: UUID, body: ChannelUpdateRequest) -> ConversationSchema:
    """Rename, archive or restore a channel that the current user manages."""
    service.update_channel(current_user, conversation_id, body)
    return summaries.get_conversation_summary(current_user, conversation_id)


@blueprint.post("/conversations/<uuid:conversation_id>/members")
@blueprint.input(MembersAddRequest, arg_name="body")
@blueprint.output(ConversationSchema)
def add_members(conversation_id: UUID, body: MembersAddRequest) -> ConversationSchema:
    """Add members to a channel. The current user's own id joins a public channel."""
    members.add_members(current_user, conversation_id, set(body.member_ids))
    return summaries.get_conversation_summary(current_user, conversation_id)


@blueprint.delete("/conversations/<uuid:conversation_id>/members/<identifier:member_id>")
@blueprint.output(EmptySchema, status_code=204)
def remove_member(conversation_id: UUID, member_id: str) -> str:
    """Remove a member from a channel. The current user's own id leaves it."""
    members.remove_member(current_user, conversation_id, member_id)
    return NO_CONTENT


@blueprint.get("/conversations/<uuid:conversation_id>/read-positions")
@blueprint.output(ReadPositionPageSchema)
def list_read_positions(conversation_id: UUID) -> ReadPositionPageSchema:
    """List how far each member has read."""
    memberships = user_state.list_read_positions(current_user, conversation_id)
    return ReadPositionPageSchema(items=memberships, next_cursor=None)


@blueprint.put("/conversations/<uuid:conversation_id>/notify-pref")
@blueprint.input(NotifyPrefRequest, arg_name="body")
@blueprint.output(NotifyPrefSchema)
def set_notify_pref(conversation_id: UUID, body: NotifyPrefRequest) -> NotifyPrefSchema:
    """Set the current user's notification level for a conversation."""
    notify_pref = user_state.set_notify_level(current_user, conversation_id, body.level)
    return NotifyPrefSchema.model_validate(notify_pref)
