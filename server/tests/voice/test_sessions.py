from datetime import timedelta

import pytest
from sqlalchemy import event

from outgate.extensions import db
from outgate.loads.models import LoadStatus
from outgate.operators.models import OperatorDomain
from outgate.realtime import handlers
from outgate.transaction import commit_transaction
from outgate.voice import vocabulary
from outgate.voice.recognition.interface import ResultKind
from outgate.voice.registry import MAX_STREAMS_PER_USER, stream_registry
from outgate.voice.schemas import MAX_CHUNK_BYTES
from tests.support.factories import create_dm, create_load, create_org, create_user, get_operator
from tests.support.voice import VoiceClient, send_heartbeats

PCM = bytes(range(200))


def test_session_is_connecting_until_its_recognizer_is_ready(voice):
    states = [session["state"] for session in voice.socket.list_payloads("voice:state")]

    assert states == ["connecting", "live"]


def test_start_is_refused_in_a_dm_with_another_operator(start_voice, org, user):
    voice = start_voice(user, create_dm(user, get_operator(org, OperatorDomain.BILLING)))

    assert voice.list_error_codes() == ["voice_unavailable"]


def test_start_is_refused_in_a_group_dm(start_voice, org, user):
    group_dm = create_dm(user, create_user(org), get_operator(org, OperatorDomain.COMMAND))

    assert start_voice(user, group_dm).list_error_codes() == ["voice_unavailable"]


def test_start_is_refused_in_another_users_dm(start_voice, org, voice):
    assert start_voice(create_user(org), voice.conversation).list_error_codes() == ["not_found"]


@pytest.mark.parametrize("event_name", ["voice:audio", "voice:mute", "voice:end"])
def test_session_refuses_another_users_event(voice, org, connect_socket, event_name):
    teammate = VoiceClient(connect_socket(create_user(org)), voice.conversation, voice.session_id)

    teammate.emit_event(event_name, pcmBase64="AAA=", muted=True)

    assert teammate.list_error_codes() == ["not_found"]
    assert voice.get_session()["state"] == "live"


def test_start_past_the_session_cap_is_refused_as_busy(start_voice, org, settings):
    for _ in range(settings.voice_max_sessions):
        start_voice(create_user(org))

    assert start_voice(create_user(org)).list_error_codes() == ["voice_busy"]


def test_repeated_starts_of_one_user_leave_slots_for_others(start_voice, org, user, settings):
    for _ in range(settings.voice_max_sessions):
        start_voice(user)

    assert start_voice(create_user(org)).list_error_codes() == []


def test_start_is_refused_while_too_many_of_the_users_recognizers_are_closing(start_voice, user):
    for _ in range(MAX_STREAMS_PER_USER):
        start_voice(user)

    assert start_voice(user).list_error_codes() == ["voice_busy"]


def test_heartbeat_before_the_start_commits_keeps_the_recognizer(
    org, user, connect_socket, recognizers, monkeypatch
):
    conversation = create_dm(user, get_operator(org, OperatorDomain.COMMAND))
    voice = VoiceClient(connect_socket(user), conversation)

    def commit_after_heartbeat():
        stream_registry.send_heartbeats()
        commit_transaction()

    monkeypatch.setattr(handlers, "commit_transaction", commit_after_heartbeat)

    voice.emit_event("voice:start", conversationId=str(conversation.id))

    assert not recognizers[0].is_closing


def test_ended_session_frees_its_slot(start_voice, org, settings):
    clients = [start_voice(create_user(org)) for _ in range(settings.voice_max_sessions)]

    clients[0].end_session()

    assert start_voice(create_user(org)).get_session()["state"] == "live"


def test_second_session_of_a_user_replaces_the_first(voice, start_voice, user):
    start_voice(user)

    assert voice.get_outcome() == ("ended", "replaced")


def test_audio_reaches_the_recognizer_without_a_transaction(voice):
    transactions = []
    record_transaction = transactions.append
    event.listen(db.engine, "begin", record_transaction)

    voice.send_audio(PCM)

    event.remove(db.engine, "begin", record_transaction)
    assert voice.recognizer.pcm == PCM
    assert transactions == []


@pytest.mark.parametrize("length", [3, MAX_CHUNK_BYTES + 2])
def test_audio_of_an_invalid_length_is_refused(voice, length):
    voice.send_audio(bytes(length))

    assert voice.list_error_codes() == ["invalid_request"]


def test_mute_finishes_the_utterance_in_progress(voice):
    voice.emit_event("voice:mute", muted=True)

    assert voice.recognizer.finished_utterance_count == 1
    assert voice.get_session()["state"] == "muted"


def test_audio_is_ignored_while_muted(voice):
    voice.emit_event("voice:mute", muted=True)

    voice.send_audio(PCM)

    assert voice.recognizer.pcm == b""


def test_session_ends_at_its_time_limit(voice, time_machine):
    time_machine.shift(timedelta(minutes=30))

    send_heartbeats()
    voice.recognizer.emit_result(ResultKind.CLOSED)

    assert voice.get_outcome() == ("ended", "time_limit")


def test_recognizer_crash_fails_the_session(voice):
    voice.recognizer.emit_result(ResultKind.CLOSED)

    assert voice.get_outcome() == ("failed", "recognizer_failed")


def test_noise_is_reported_to_the_app(voice):
    voice.recognizer.emit_result(ResultKind.TOO_NOISY)

    assert voice.socket.list_payloads("voice:noise") == [{"sessionId": voice.session_id}]


def test_vocabulary_has_only_the_orgs_loads(org):
    create_load(org, reference="DR-1001")
    create_load(create_org(), reference="DR-2002")

    assert vocabulary.build_vocabulary(org.id).load_references == ["DR-1001"]


def test_vocabulary_prefers_an_active_load_to_a_newer_delivered_one(org, monkeypatch):
    monkeypatch.setattr(vocabulary, "MAX_LOAD_COUNT", 1)
    create_load(org, reference="DR-1001")
    create_load(org, reference="DR-1002", status=LoadStatus.DELIVERED)

    assert vocabulary.build_vocabulary(org.id).load_references == ["DR-1001"]
