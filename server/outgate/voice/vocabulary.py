"""Collects the phrases and records that an org's language model is built from."""

from itertools import chain

from sqlalchemy import select

from outgate.accounts.models import User
from outgate.extensions import db
from outgate.loads.models import Customer, Load, LoadStatus
from outgate.operators.interpreter.example_phrases import load_example_phrases
from outgate.voice.recognition.interface import Vocabulary

MAX_LOAD_COUNT = 500
MAX_NAME_COUNT = 1000


def build_vocabulary(org_id: str) -> Vocabulary:
    """Active loads come first. Recently finished ones fill the rest, since billing names them."""
    is_active = Load.status.in_([LoadStatus.MOVING, LoadStatus.STUCK])
    loads = db.session.execute(
        select(Load.reference, Load.container)
        .where(Load.org_id == org_id)
        .order_by(is_active.desc(), Load.updated_at.desc())
        .limit(MAX_LOAD_COUNT)
    ).all()
    customers = select(Customer.name).where(Customer.org_id == org_id)
    people = select(User.display_name).where(User.org_id == org_id, User.active)
    return Vocabulary(
        phrases=list(chain.from_iterable(load_example_phrases().values())),
        load_references=[load.reference for load in loads],
        containers=[load.container for load in loads],
        customers=list(db.session.scalars(customers.limit(MAX_NAME_COUNT))),
        people=list(db.session.scalars(people.limit(MAX_NAME_COUNT))),
    )
