"""The expected answer of every route and socket event to each kind of caller."""

import json
from dataclasses import dataclass, field
from string import Template

# `owner` is the dispatcher who created the records, and `driver` is a member of their private
# channel. `other_org` and `non_member` are admins.
CALLER_NAMES = ("anonymous", "deactivated", "other_org", "non_member", "driver", "owner")

SIGNED_IN = (401, 401, 200, 200, 200, 200)
SIGNED_IN_NO_CONTENT = (401, 401, 204, 204, 204, 204)
SAME_ORG = (401, 401, 404, 200, 200, 200)
MEMBERS = (401, 401, 404, 404, 200, 200)
OWNER = (401, 401, 404, 404, 403, 200)


@dataclass(frozen=True)
class Rule:
    # In the order of CALLER_NAMES.
    expected: tuple
    # Here and in `path_values`, `$name` stands for an entry of the `record_ids` fixture.
    body: dict | None = None
    query: dict = field(default_factory=dict)
    path_values: dict = field(default_factory=dict)


def substitute_ids(value, record_ids):
    return json.loads(Template(json.dumps(value)).substitute(record_ids))


def repeat_for_callers(status):
    """For a route that ignores the bearer token."""
    return (status,) * len(CALLER_NAMES)


EMAIL_PATH = {"message_id": "$email_id"}
SEARCH_QUERY = {"q": "confid"}

ROUTE_RULES = {
    "acknowledge_escalation": Rule(MEMBERS),
    "add_members": Rule(OWNER, {"memberIds": ["$member_id"]}),
    "answer_customer": Rule(OWNER, {"clientId": "1", "body": "Sent"}, path_values=EMAIL_PATH),
    "complete_sso": Rule(repeat_for_callers(422)),
    "count_search_results": Rule(SIGNED_IN, query=SEARCH_QUERY),
    "create_conversation": Rule(
        (401, 401, 200, 200, 403, 200), {"kind": "channel", "name": "x", "visibility": "private"}
    ),
    "create_session": Rule(repeat_for_callers(422), {}),
    "decide_operator_action": Rule(OWNER, {"decision": "rejected"}),
    "delete_message": Rule(OWNER),
    "download_file": Rule(repeat_for_callers(403), query={"variant": "original", "token": "x"}),
    "edit_message": Rule(OWNER, {"body": "Edited"}),
    "exchange_sso_code": Rule(repeat_for_callers(401), {"code": "x", "codeVerifier": "x" * 32}),
    "get_conversation": Rule(MEMBERS),
    "get_email_body": Rule(MEMBERS, path_values=EMAIL_PATH),
    "get_file": Rule(MEMBERS),
    "get_health": Rule(repeat_for_callers(200)),
    "get_home": Rule(SIGNED_IN),
    "get_load": Rule(SAME_ORG),
    "get_message": Rule(MEMBERS),
    "get_notification_switches": Rule(SIGNED_IN),
    "get_thumbnail_access": Rule(SIGNED_IN),
    "list_alerts": Rule(SIGNED_IN),
    "list_conversation_files": Rule(MEMBERS),
    "list_conversation_versions": Rule(SIGNED_IN),
    "list_conversations": Rule(SIGNED_IN),
    "list_customers": Rule(SIGNED_IN),
    "list_lanes": Rule(SIGNED_IN),
    "list_loads": Rule(SIGNED_IN),
    "list_message_changes": Rule(MEMBERS, query={"afterRevision": 0}),
    "list_messages": Rule(MEMBERS),
    "list_operators": Rule(SIGNED_IN),
    "list_read_positions": Rule(MEMBERS),
    "list_replies": Rule(MEMBERS),
    "list_search_suggestions": Rule(SIGNED_IN, query=SEARCH_QUERY),
    "list_users": Rule(SIGNED_IN),
    "list_waiting_approvals": Rule(SIGNED_IN),
    "mark_alerts_read": Rule(SIGNED_IN_NO_CONTENT, {"alertIds": ["$message_id"]}),
    "mark_all_alerts_read": Rule(SIGNED_IN_NO_CONTENT),
    "mark_thread_read": Rule((401, 401, 404, 404, 204, 204), {"sequence": 1}),
    "open_load_channel": Rule(SAME_ORG),
    "receive_platform_event": Rule(repeat_for_callers(401), {}),
    "remove_member": Rule((401, 401, 404, 404, 403, 204)),
    "renew_session": Rule(SIGNED_IN),
    "resolve_escalation": Rule(MEMBERS),
    "retry_email_answer": Rule(OWNER, path_values=EMAIL_PATH),
    "retry_operator_action": Rule(OWNER),
    "revoke_session": Rule(SIGNED_IN_NO_CONTENT),
    "search_records": Rule(SIGNED_IN, query=SEARCH_QUERY),
    "set_file_kind": Rule(MEMBERS, {"kind": "pod"}),
    # The file's message has a load, so its readers get 422.
    "set_file_load": Rule((401, 401, 404, 404, 422, 422), {"loadId": None}),
    "set_notification_switch": Rule(SIGNED_IN, {"kind": "mention", "enabled": False}),
    "set_notify_pref": Rule(MEMBERS, {"level": "muted"}),
    "set_reaction": Rule(MEMBERS, {"kind": "eyes", "selected": True}),
    "share_file_to_load_channel": Rule(MEMBERS),
    "start_sso": Rule(repeat_for_callers(302), query={"codeChallenge": "0" * 64}),
    "update_channel": Rule(OWNER, {"name": "renamed"}),
    # The request has no file, so a signed-in caller gets 422.
    "upload_file": Rule((401, 401, 422, 422, 422, 422)),
}

MEMBER_EVENT = ("refused", "refused", "not_found", "not_found", "accepted", "accepted")
OWNER_EVENT = ("refused", "refused", "not_found", "not_found", "not_found", "accepted")
MESSAGE = {"clientId": "1", "conversationId": "$conversation_id", "body": "Empty is in"}
VOICE_SESSION = {"sessionId": "1"}

EVENT_RULES = {
    "message:send": Rule(MEMBER_EVENT, MESSAGE),
    "read:mark": Rule(MEMBER_EVENT, {"conversationId": "$conversation_id", "sequence": 1}),
    "thread:reply": Rule(MEMBER_EVENT, MESSAGE | {"parentId": "$message_id"}),
    "voice:audio": Rule(OWNER_EVENT, VOICE_SESSION | {"pcmBase64": "AAA="}),
    "voice:end": Rule(OWNER_EVENT, VOICE_SESSION),
    "voice:heartbeat": Rule(OWNER_EVENT, VOICE_SESSION),
    "voice:mute": Rule(OWNER_EVENT, VOICE_SESSION | {"muted": True}),
    "voice:start": Rule(OWNER_EVENT, VOICE_SESSION | {"conversationId": "$assistant_dm_id"}),
}
