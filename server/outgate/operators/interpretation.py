"""Gives the interpreter a request with its thread's context and the org's records."""

from collections import Counter
from datetime import timedelta
from functools import lru_cache

from sqlalchemy import and_, func, or_, select
from werkzeug.utils import import_string

from outgate.carrier_platform.accounting_records import BillStatus
from outgate.extensions import db
from outgate.loads.models import Load
from outgate.messages.models import Message
from outgate.operators.interpreter.entities import (
    EntityKind,
    KnownBill,
    KnownEntities,
    KnownInvoice,
    KnownLoad,
    compact_identifier,
)
from outgate.operators.interpreter.interface import (
    Interpretation,
    Interpreter,
    InterpreterRequest,
    ToolCall,
)
from outgate.operators.tools.context import ToolContext
from outgate.operators.triggers import is_operator_dm
from outgate.operators.turns import SELECT_TURNS, read_interpretation

# Imported by name, so that the API process never loads scikit-learn.
INTERPRETER_FACTORY = "outgate.operators.interpreter.local_interpreter:get_interpreter"
# How long a DM's last answer is the context of the next message.
DM_CONTEXT_PERIOD = timedelta(hours=1)
LOAD_COLUMNS = (
    Load.id,
    Load.reference,
    Load.container,
    Load.customer_id,
    Load.driver_id,
    Load.dispatcher_id,
)

# Reuses an instance, with its lookup tables, while the records are unchanged.
_create_known_entities = lru_cache(maxsize=16)(KnownEntities)


def load_interpreter() -> Interpreter:
    interpreter: Interpreter = import_string(INTERPRETER_FACTORY)()
    return interpreter


def build_interpreter_request(
    context: ToolContext, message: Message, *, includes_accounting: bool
) -> InterpreterRequest:
    entities = _load_entities(context, includes_accounting)
    parent = db.session.get(Message, message.parent_id) if message.parent_id else None
    load = context.find_load_by_id(message.load_id)
    reference = load.reference if load else _find_named_reference(parent, entities)

    previous = _find_previous_interpretation(context, message)
    inherited_load_id = parent.load_id if parent else context.conversation.load_id
    if isinstance(previous, ToolCall) and load and load.id != inherited_load_id:
        # A load that the user linked to this message replaces the earlier subject.
        previous = previous if previous.arguments.get("load_reference") == reference else None
    return InterpreterRequest(
        text=message.body,
        operator=context.operator.domain,
        entities=entities,
        today=context.today,
        conversation_load_reference=reference,
        previous=previous,
    )


def _find_previous_interpretation(context: ToolContext, message: Message) -> Interpretation | None:
    if message.parent_id:
        is_context = or_(Message.parent_id == message.parent_id, Message.id == message.parent_id)
    elif is_operator_dm(context.conversation):
        is_context = and_(
            Message.conversation_id == message.conversation_id,
            Message.parent_id.is_(None),
            Message.created_at > message.created_at - DM_CONTEXT_PERIOD,
        )
    else:
        return None
    statement = SELECT_TURNS.where(is_context).order_by(Message.sequence.desc()).limit(1)
    return read_interpretation(db.session.scalar(statement))


def _find_named_reference(parent: Message | None, entities: KnownEntities) -> str | None:
    """Return the reference of the only load that the thread's first message names."""
    if parent is None:
        return None
    references_by_key = entities.identifiers[EntityKind.LOAD].by_compact_form
    keys = references_by_key.keys() & set(map(compact_identifier, parent.body.split()))
    return references_by_key[keys.pop()] if len(keys) == 1 else None


def _load_entities(context: ToolContext, includes_accounting: bool) -> KnownEntities:
    user_names = {user.id: name for name, user in context.users_by_name.items()}
    customer_names = {customer.id: name for name, customer in context.customers_by_name.items()}
    row_hash = func.hashtextextended(func.concat_ws("\n", *LOAD_COLUMNS), 0)
    loads, references = _read_loads(
        context.org_id,
        db.session.scalar(select(func.sum(row_hash)).where(Load.org_id == context.org_id)),
        frozenset(user_names.items()),
        frozenset(customer_names.items()),
    )
    bills = context.accounting.current_bills if includes_accounting else []
    invoices = context.accounting.current_invoices if includes_accounting else []
    return _create_known_entities(
        loads=loads,
        bills=tuple(
            KnownBill(
                bill.number,
                bill.vendor_name,
                references.get(bill.load_id or ""),
                is_open=bill.status == BillStatus.OPEN,
            )
            for bill in bills
        ),
        invoices=tuple(
            KnownInvoice(invoice.number, references[invoice.load_id])
            for invoice in invoices
            if invoice.load_id in references
        ),
        customers=tuple(sorted(context.customers_by_name)),
        vendors=tuple(sorted({bill.vendor_name for bill in bills})),
        people=tuple(sorted(context.users_by_name)),
    )


@lru_cache(maxsize=16)
def _read_loads(
    org_id: str,
    _checksum: int | None,
    user_items: frozenset[tuple[str, str]],
    customer_items: frozenset[tuple[str, str]],
) -> tuple[tuple[KnownLoad, ...], dict[str, str]]:
    """Return the loads, and their references by id. `_checksum` only invalidates the cache."""
    user_names, customer_names = dict(user_items), dict(customer_items)
    statement = select(*LOAD_COLUMNS).where(Load.org_id == org_id)
    rows = db.session.execute(statement.order_by(Load.reference, Load.updated_at)).all()
    load_counts = Counter(row.reference for row in rows)
    loads_by_reference = {
        row.reference: KnownLoad(
            row.reference,
            # A call identifies a load by reference, so a shared one could select another container.
            row.container if load_counts[row.reference] == 1 else "",
            customer_names.get(row.customer_id),
            user_names.get(row.driver_id),
            user_names.get(row.dispatcher_id),
        )
        for row in rows
    }
    return tuple(loads_by_reference.values()), {row.id: row.reference for row in rows}
