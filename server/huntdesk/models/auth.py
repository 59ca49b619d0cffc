from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, String, or_
from sqlalchemy.orm import Mapped, mapped_column

from huntdesk.models.base import Base, CreationTime, PrimaryKey


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(String(512), unique=True)
    password_hash: Mapped[str | None] = mapped_column(String(255))
    # Random until the first SSO sign-in replaces it with the issuer's `sub` and sets sso_bound_at.
    auth_subject: Mapped[str] = mapped_column(
        String(255), unique=True, default=lambda: str(uuid4())
    )
    sso_bound_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]


# True once the invitation is accepted, by setting a password or by signing in through SSO.
HAS_CREDENTIALS = or_(Account.password_hash.is_not(None), Account.sso_bound_at.is_not(None))


class SignIn(Base):
    """One signed-in device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "sign_ins"

    id: Mapped[PrimaryKey]
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"), index=True)
    # The `generation` claim of the newest refresh token.
    generation: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class LinkType(StrEnum):
    INVITATION = auto()
    PASSWORD_RESET = auto()


class LinkToken(Base):
    """The token of a mailed link. Setting a password deletes every row of the account."""

    __tablename__ = "link_tokens"

    token_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"), index=True)
    type: Mapped[LinkType]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class UsedSsoToken(Base):
    """The `jti` of an accepted SSO token, stored until the token expires."""

    __tablename__ = "used_sso_tokens"

    jti_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
