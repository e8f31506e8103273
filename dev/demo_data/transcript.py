"""The format of the conversations in transcripts/*.toml. clock.py defines `day` and `time`."""

import tomllib
from pathlib import Path

from pydantic import BaseModel

from outgate.conversations.models import LinkType, NotifyLevel, Visibility
from outgate.messages.models import ReactionKind

TRANSCRIPT_DIRECTORY = Path(__file__).with_name("transcripts")


class TranscriptFile(BaseModel, extra="forbid"):
    # A name that ends in .jpg gives a photo of the document.
    name: str
    # A key of DOCUMENT_BUILDERS.
    document: str
    # The reference of the load that the document describes.
    load: str


class TranscriptMessage(BaseModel, extra="forbid"):
    day: int
    time: str
    author: str
    body: str
    # A reply belongs to the thread of the preceding top-level message.
    is_reply: bool = False
    reactions: dict[ReactionKind, list[str]] = {}
    edited_body: str | None = None
    is_deleted: bool = False
    # The reference of the load that the message links to.
    load: str | None = None
    files: list[TranscriptFile] = []


class Transcript(BaseModel, extra="forbid"):
    """A channel if it has a `name`, a load channel if it has a `load`, and otherwise a DM."""

    name: str | None = None
    load: str | None = None
    visibility: Visibility = Visibility.PUBLIC
    link_type: LinkType = LinkType.NONE
    link_id: str | None = None
    # The first member is the creator.
    members: list[str]
    notify_levels: dict[str, NotifyLevel] = {}
    # Messages after this time on day 0 are unread.
    read_until: str = "09:10"
    messages: list[TranscriptMessage] = []


def read_transcripts() -> list[Transcript]:
    return [
        Transcript.model_validate(table)
        for path in sorted(TRANSCRIPT_DIRECTORY.glob("*.toml"))
        for table in tomllib.loads(path.read_text(encoding="utf-8"))["conversations"]
    ]
