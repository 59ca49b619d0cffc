"""The declarative base and the column types that every model shares."""

import enum
from datetime import UTC, datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    Dialect,
    Double,
    Enum,
    MetaData,
    String,
    Text,
    TypeDecorator,
    Uuid,
    bindparam,
)
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from huntdesk.clock import get_current_time

SHORT_TEXT_LENGTH = 120
LONG_TEXT_LENGTH = 2000

# The last element of every __table_args__. Identifiers, emails and codes compare byte by byte.
TABLE_OPTIONS = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_bin"}


class UtcDateTime(TypeDecorator[datetime]):
    """Stores an aware datetime in UTC, with microseconds."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    @property
    def python_type(self) -> type[datetime]:
        return datetime

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value.astimezone(UTC).replace(tzinfo=None) if value else None

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value.replace(tzinfo=UTC) if value else None


# Evaluated at each execution, so a module-level statement can compare with the current time.
CURRENT_TIME = bindparam("current_time", callable_=get_current_time, type_=UtcDateTime())

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]
UpdateTime = Annotated[datetime, mapped_column(default=get_current_time, onupdate=get_current_time)]
MinorUnits = Annotated[int, mapped_column(BigInteger)]
CurrencyCode = Annotated[str, mapped_column(String(3))]
# Searched and sorted without regard to case or accents.
ShortString = Annotated[
    str, mapped_column(String(SHORT_TEXT_LENGTH, collation="utf8mb4_unicode_520_ci"))
]
LongString = Annotated[str, mapped_column(Text)]


def get_enum_values(enum_type: type[enum.StrEnum]) -> list[str]:
    return [member.value for member in enum_type]


def build_enum_type(enum_type: type[enum.StrEnum]) -> Enum:
    return Enum(enum_type, native_enum=False, length=32, values_callable=get_enum_values)


class Base(DeclarativeBase):
    __table_args__: Any = TABLE_OPTIONS

    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        # MariaDB's native UUID type refuses some valid values.
        UUID: Uuid(native_uuid=False),
        datetime: UtcDateTime(),
        float: Double(asdecimal=False),
        enum.StrEnum: build_enum_type(enum.StrEnum),
    }


class Versioned:
    """Mixin of records that are edited under optimistic locking."""

    version: Mapped[int] = mapped_column(default=1)
