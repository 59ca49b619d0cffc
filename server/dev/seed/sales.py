"""Builds a hunt's sales, unlock codes and refunds."""

from collections.abc import Iterator
from datetime import datetime, timedelta

from dev.seed.company import OPENING_HOUR
from dev.seed.context import SeedContext, SeededHunt, build_local_time
from dev.seed.play import add_group_play, get_play_end_time
from huntdesk.analytics.date_ranges import DateRange
from huntdesk.clock import get_local_day
from huntdesk.models.sales import (
    PaymentMethod,
    Refund,
    Sale,
    SaleStatus,
    UnlockCode,
    UnlockCodeStatus,
)
from huntdesk.sales.unlock_codes import CODE_ALPHABET, CODE_LENGTH

# Monday to Sunday, relative to the location's weekday_sale_count.
DEMAND_BY_WEEKDAY = (0.7, 0.7, 0.8, 1.0, 1.3, 2.4, 2.0)
QUANTITY_DISTRIBUTION = (1, 1, 2, 2, 2, 2, 3, 3, 4)
DAILY_SELLING_MINUTES = 8 * 60
CARD_PROBABILITY = 0.65
REFUND_PROBABILITY = 0.04
# These sales put players in mid-play in a Live hunt at any hour of the day.
LAST_SALE_AGES_MINUTES = (70, 55, 40, 25)


def generate_daily_sale_times(context: SeedContext, seeded: SeededHunt) -> Iterator[datetime]:
    timezone = seeded.location.timezone
    start_date = get_local_day(seeded.hunt.starts_at, timezone)
    for day in DateRange(start_date, get_local_day(seeded.hunt.ends_at, timezone)):
        mean_count = seeded.location.weekday_sale_count * DEMAND_BY_WEEKDAY[day.weekday()]
        opens_at = build_local_time(day, OPENING_HOUR, timezone)
        for _ in range(round(mean_count * context.random.uniform(0.6, 1.4))):
            yield opens_at + context.sample_duration(0, DAILY_SELLING_MINUTES)


def list_sale_times(context: SeedContext, seeded: SeededHunt) -> list[datetime]:
    if seeded.hunt.starts_at > context.current_time:
        return []
    end_time = get_play_end_time(context, seeded.hunt)
    last_times = [end_time - timedelta(minutes=minutes) for minutes in LAST_SALE_AGES_MINUTES]
    daily_times = generate_daily_sale_times(context, seeded)
    return [time for time in daily_times if time < last_times[0]] + last_times


def add_sale(context: SeedContext, seeded: SeededHunt, sold_at: datetime) -> Sale:
    hunt = seeded.hunt
    quantity = context.random.choice(QUANTITY_DISTRIBUTION)
    sale = Sale(
        id=context.generate_id(),
        hunt_id=hunt.id,
        location_id=hunt.location_id,
        staff_id=context.random.choice(seeded.seller_ids),
        quantity=quantity,
        unit_price_cents=hunt.price_cents,
        amount_cents=hunt.price_cents * quantity,
        currency=hunt.currency,
        client_ref=context.generate_id(),
        stored_status=SaleStatus.PAID,
        paid_at=sold_at,
        local_day=get_local_day(sold_at, seeded.location.timezone),
        created_at=sold_at,
        updated_at=sold_at,
    )
    if context.sample_boolean(CARD_PROBABILITY):
        sale.method = PaymentMethod.CARD
        sale.payment_ref = f"T{context.random.randrange(1_000_000):06}"
    else:
        sale.method = PaymentMethod.CASH
        change_cents = -sale.amount_cents % seeded.location.banknote_cents
        sale.tendered_cents = sale.amount_cents + change_cents
    return context.add_record(sale)


def add_unlock_code(context: SeedContext, sale: Sale) -> UnlockCode:
    return context.add_record(
        UnlockCode(
            id=context.generate_id(),
            sale_id=sale.id,
            hunt_id=sale.hunt_id,
            code="".join(context.random.choices(CODE_ALPHABET, k=CODE_LENGTH)),
            status=UnlockCodeStatus.ISSUED,
        )
    )


def add_refund(context: SeedContext, seeded: SeededHunt, sale: Sale, code: UnlockCode) -> None:
    refunded_at = sale.created_at + context.sample_duration(2, 15)
    refund = Refund(
        id=context.generate_id(),
        sale_id=sale.id,
        location_id=sale.location_id,
        staff_id=seeded.hunt.created_by,
        ticket_count=1,
        amount_cents=sale.unit_price_cents,
        reason=context.random.choice(context.company.refund_reasons),
        local_day=get_local_day(refunded_at, seeded.location.timezone),
        created_at=refunded_at,
    )
    context.add_record(refund)
    code.status = UnlockCodeStatus.VOID
    sale.updated_at = refunded_at
    if sale.quantity == refund.ticket_count:
        sale.stored_status = SaleStatus.REFUNDED


def add_sales_and_play(context: SeedContext, seeded: SeededHunt) -> None:
    for sold_at in list_sale_times(context, seeded):
        sale = add_sale(context, seeded, sold_at)
        codes = [add_unlock_code(context, sale) for _ in range(sale.quantity)]
        if context.sample_boolean(REFUND_PROBABILITY):
            add_refund(context, seeded, sale, codes.pop())
        add_group_play(context, seeded, codes, sold_at)
