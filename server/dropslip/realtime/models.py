from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dropslip.database import Model


class SocketConnection(Model):
    """An open socket. Any API process can find it here and disconnect it when its token stops being valid."""

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    token_id: Mapped[UUID] = mapped_column(ForeignKey("session_tokens.id", ondelete="CASCADE"), index=True)
