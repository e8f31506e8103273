from datetime import timedelta

from outgate.extensions import celery
from outgate.voice.recognition.interface import ResultKind
from tests.support.factories import create_user
from tests.support.voice import VoiceClient, send_heartbeats


def run_timeout_task():
    celery.tasks["voice.fail_timed_out_sessions"]()


def test_session_resumes_with_its_transcript_after_9_seconds(
    voice, start_voice, user, time_machine
):
    voice.recognizer.emit_result(ResultKind.FINAL, "What's stuck?")
    voice.socket.close_connection()
    send_heartbeats()
    voice.recognizer.emit_result(ResultKind.CLOSED)
    time_machine.shift(timedelta(seconds=9))
    run_timeout_task()

    session = start_voice(user, session_id=voice.session_id).get_session()

    assert session["state"] == "live"
    assert [entry["text"] for entry in session["transcript"]] == ["What's stuck?"]


def test_session_resumes_muted(voice, start_voice, user):
    resumed_voice = start_voice(user, session_id=voice.session_id, muted=True)

    assert resumed_voice.get_session()["state"] == "muted"


def test_every_session_resumes_at_the_session_cap(start_voice, org, settings):
    users = [create_user(org) for _ in range(settings.voice_max_sessions)]
    for user in users:
        start_voice(user, session_id="session-1")

    clients = [start_voice(user, session_id="session-1") for user in users]

    assert [code for client in clients for code in client.list_error_codes()] == []


def test_resume_of_a_replaced_session_leaves_the_new_session_live(voice, start_voice, user):
    new_voice = start_voice(user)

    start_voice(user, session_id=voice.session_id)

    assert new_voice.get_session()["state"] == "live"


def test_previous_sockets_recognizer_does_not_unmute_a_resumed_session(voice, start_voice, user):
    resumed_voice = start_voice(user, session_id=voice.session_id, muted=True)

    voice.recognizer.emit_result(ResultKind.READY)

    assert resumed_voice.get_session()["state"] == "muted"


def test_resume_after_12_seconds_fails_the_session(voice, start_voice, user, time_machine):
    voice.socket.close_connection()
    time_machine.shift(timedelta(seconds=12))

    resumed_voice = start_voice(user, session_id=voice.session_id)

    assert resumed_voice.get_outcome() == ("failed", "connection_lost")
    assert resumed_voice.recognizer is None


def test_repeated_start_on_the_same_socket_keeps_the_recognizer(voice, recognizers):
    voice.emit_event("voice:start", conversationId=str(voice.conversation.id))

    assert len(recognizers) == 1
    assert voice.get_session()["state"] == "live"


def test_recognizer_closes_after_its_socket_disconnects(voice):
    voice.socket.close_connection()

    send_heartbeats()

    assert voice.recognizer.is_closing


def test_recognizer_closes_after_a_resume_on_another_socket(voice, start_voice, user):
    resumed_voice = start_voice(user, session_id=voice.session_id)

    send_heartbeats()

    assert voice.recognizer.is_closing
    assert not resumed_voice.recognizer.is_closing


def test_task_fails_and_saves_a_session_without_heartbeats(voice, list_transcripts, time_machine):
    voice.recognizer.emit_result(ResultKind.FINAL, "What's stuck?")
    time_machine.shift(timedelta(seconds=12))

    run_timeout_task()

    assert voice.get_outcome() == ("failed", "connection_lost")
    assert list_transcripts() == ["Voice transcript\nYou: What's stuck?"]


def test_heartbeats_keep_a_silent_session_live(voice, time_machine):
    time_machine.shift(timedelta(minutes=5))

    send_heartbeats()
    run_timeout_task()

    assert voice.get_session()["state"] == "live"


def test_app_fails_a_session_whose_heartbeats_it_missed(voice):
    voice.emit_event("voice:end", isConnectionLost=True)
    voice.recognizer.emit_result(ResultKind.CLOSED)

    assert voice.get_outcome() == ("failed", "connection_lost")


def test_session_ends_from_a_socket_without_its_stream(voice, user, connect_socket):
    VoiceClient(connect_socket(user), voice.conversation, voice.session_id).emit_event("voice:end")

    assert voice.get_outcome() == ("ended", "user_request")


def test_session_fails_when_an_open_socket_stops_answering(voice, time_machine):
    voice.emit_event("voice:heartbeat")
    time_machine.shift(timedelta(seconds=12))
    send_heartbeats()

    run_timeout_task()

    assert voice.get_outcome() == ("failed", "connection_lost")
