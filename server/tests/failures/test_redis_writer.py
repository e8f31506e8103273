from queue import Queue
from threading import Event

from outgate.redis_access import MAX_QUEUED_ITEMS, RedisWriter

TIMEOUT_SECONDS = 60


def start_blocked_writer(error=None):
    """Return a writer whose first write blocks until `release` is set and then raises `error`."""
    batches, release = Queue(), Event()

    def write_items(items):
        batches.put(items)
        release.wait(TIMEOUT_SECONDS)
        if error and items == ["first"]:
            raise error

    writer = RedisWriter(write_items)
    writer.start_thread()
    writer.submit_item("first")
    batches.get(timeout=TIMEOUT_SECONDS)
    return writer, batches, release


def test_blocked_write_queues_a_bounded_number_of_items_in_order():
    writer, batches, release = start_blocked_writer()

    for index in range(2 * MAX_QUEUED_ITEMS):
        writer.submit_item(index)
    release.set()

    assert batches.get(timeout=TIMEOUT_SECONDS) == list(range(MAX_QUEUED_ITEMS))


def test_writing_continues_after_a_failure():
    writer, batches, release = start_blocked_writer(ConnectionError())

    release.set()
    writer.submit_item("second")

    assert batches.get(timeout=TIMEOUT_SECONDS) == ["second"]
