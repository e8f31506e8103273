import pytest

from benchmarks.operators.sample_org import TODAY, build_sample_entities
from outgate.operators.interpreter.interface import INTERPRETATION_ADAPTER, InterpreterRequest
from outgate.operators.interpreter.local_interpreter import get_interpreter
from outgate.operators.models import OperatorDomain


@pytest.fixture(scope="session")
def interpret_thread():
    """Interpret messages in order, storing each result as JSON, and return the last result."""
    sample_entities = build_sample_entities()

    def interpret_messages(*texts, operator="command", load=None, entities=sample_entities):
        result = None
        for text in texts:
            request = InterpreterRequest(
                text, OperatorDomain(operator), entities, TODAY, load, result
            )
            stored_json = get_interpreter().interpret_request(request).model_dump_json()
            result = INTERPRETATION_ADAPTER.validate_json(stored_json)
        return result

    return interpret_messages
