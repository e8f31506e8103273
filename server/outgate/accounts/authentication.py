"""Every route requires a bearer token unless it is marked with `allow_anonymous`."""

from collections.abc import Callable
from typing import TypeVar, cast

import flask_jwt_extended
from flask import current_app, request

from outgate.accounts.models import User

View = TypeVar("View", bound=Callable[..., object])

ANONYMOUS_ATTRIBUTE = "allows_anonymous"

current_user = cast(User, flask_jwt_extended.current_user)


def allow_anonymous(view: View) -> View:
    setattr(view, ANONYMOUS_ATTRIBUTE, True)
    return view


def is_anonymous_view(view: Callable[..., object]) -> bool:
    return hasattr(view, ANONYMOUS_ATTRIBUTE)


def authenticate_request() -> None:
    if request.endpoint and not is_anonymous_view(current_app.view_functions[request.endpoint]):
        flask_jwt_extended.verify_jwt_in_request()
