from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from outgate.database import Model


class SocketLease(Model):
    """An open socket. Its process renews the row, which therefore expires if the process dies."""

    __tablename__ = "socket_leases"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    # No foreign key, whose check would make a connection wait for a sync's lock on the user.
    user_id: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime]
