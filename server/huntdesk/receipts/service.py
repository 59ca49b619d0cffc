"""The content of a buyer's receipt page."""

import re
from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

import segno
from babel.numbers import format_currency
from sqlalchemy.orm import Session

from huntdesk.models.hunts import Hunt
from huntdesk.models.sales import Sale
from huntdesk.money import convert_to_major_units
from huntdesk.sales.queries import find_sale
from huntdesk.sales.receipt_tokens import RECEIPT_TOKEN_PATTERN, hash_receipt_token
from huntdesk.sales.schemas import SaleResponse


@dataclass(frozen=True)
class Receipt:
    """The view model of templates/receipt.html."""

    sale: SaleResponse
    hunt: Hunt

    def format_money(self, amount_cents: int) -> str:
        currency = self.sale.currency
        return format_currency(
            convert_to_major_units(amount_cents, currency), currency, locale="en"
        )

    def format_time(self, timestamp: datetime) -> str:
        local_time = timestamp.astimezone(ZoneInfo(self.sale.timezone))
        return f"{local_time.day} {local_time:%b %Y, %H:%M}"

    @staticmethod
    def build_qr_data_uri(code: str) -> str:
        # make_qr, because make would choose a Micro QR code, which phone cameras do not read.
        return segno.make_qr(code).png_data_uri(scale=8)


def is_receipt_token(text: str) -> bool:
    return re.fullmatch(RECEIPT_TOKEN_PATTERN, text) is not None


def find_receipt(session: Session, receipt_token: str) -> Receipt | None:
    """Return None while the sale of `receipt_token` is still in the register's queue."""
    sale = find_sale(session, Sale.receipt_token_hash == hash_receipt_token(receipt_token))
    return Receipt(sale, session.get_one(Hunt, sale.hunt_id)) if sale else None
