from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Column, Index, Table, Text, text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from outgate.database import Model


class SearchType(StrEnum):
    MESSAGES = auto()
    FILES = auto()
    LOADS = auto()
    ACTIONS = auto()


class SearchDocument(Model):
    """The indexed form of one source record. It is derived data, so it has no foreign keys."""

    __tablename__ = "search_documents"
    __table_args__ = (
        Index(None, "org_id", "type", "occurred_at"),
        *(
            Index(
                f"ix_search_documents_{search_type}_vector",
                "vector",
                postgresql_using="gin",
                postgresql_where=text(f"type = '{search_type}'"),
                # Every lookup reads the whole pending list, so a pending list slows all searches.
                postgresql_with={"fastupdate": "off"},
            )
            for search_type in SearchType
        ),
    )

    # The C collation makes PostgreSQL and Python order ids alike.
    source_id: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    org_id: Mapped[str] = mapped_column(primary_key=True)
    type: Mapped[SearchType] = mapped_column(primary_key=True)
    # None for a load, which everyone in the org can read.
    conversation_id: Mapped[UUID | None]
    load_id: Mapped[str | None]
    occurred_at: Mapped[datetime]
    vector: Mapped[str] = mapped_column(TSVECTOR)


# Every word that an org has indexed. Duplicates are harmless, whereas a unique index would make
# a send wait for any other open transaction that uses the same new word.
search_words = Table(
    "search_words",
    Model.metadata,
    Column("org_id", Text, nullable=False),
    Column("word", Text(collation="C"), nullable=False),
    Column("stem", Text(collation="C"), nullable=False),
    Index(None, "org_id", "word"),
    Index(None, "org_id", "stem"),
)
