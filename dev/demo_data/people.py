"""The platform accounts. A user's id is the local part of the email address."""

import json
from pathlib import Path

from dev.mock_platform.store import MockUser
from outgate.accounts.models import Role, User
from outgate.extensions import db

PASSWORD = json.loads(Path(__file__).with_name("accounts.json").read_bytes())["password"]


def build_account(email: str, display_name: str, role: Role, *, active: bool = True) -> MockUser:
    return MockUser(
        id=email.partition("@")[0],
        email=email,
        password=PASSWORD,
        display_name=display_name,
        role=role,
        active=active,
    )


def get_user(user_id: str) -> User:
    return db.session.get_one(User, user_id)


BAYMARK_ACCOUNTS = [
    build_account("tom@baymark.example", "Tom Novak", Role.ADMIN),
    build_account("maria@baymark.example", "Maria Chen", Role.DISPATCHER),
    build_account("kevin@baymark.example", "Kevin O'Rourke", Role.DISPATCHER),
    build_account("aisha@baymark.example", "Aisha Bello", Role.BILLING),
    build_account("sofia@baymark.example", "Sofia Reyes", Role.CUSTOMER_SERVICE),
    build_account("luis@baymark.example", "Luis Ortega", Role.DRIVER),
    build_account("darnell@baymark.example", "Darnell Price", Role.DRIVER),
    build_account("gurpreet@baymark.example", "Gurpreet Singh", Role.DRIVER),
    build_account("tanya@baymark.example", "Tanya Brooks", Role.DRIVER),
    build_account("marek@baymark.example", "Marek Kowalski", Role.DRIVER),
    build_account("ray@baymark.example", "Ray Dawson", Role.DRIVER, active=False),
]

EMPTY_ORG_ACCOUNTS = [
    build_account("nora@kearnypoint.example", "Nora Haddad", Role.ADMIN),
    build_account("felix@kearnypoint.example", "Felix Moreau", Role.DISPATCHER),
    build_account("omar@kearnypoint.example", "Omar Diallo", Role.DRIVER),
]
