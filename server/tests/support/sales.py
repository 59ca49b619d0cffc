"""Sends point-of-sale requests. Keyword arguments override fields of the request body."""

from datetime import timedelta
from uuid import uuid4

from huntdesk.clock import get_current_time


def build_sale_body(hunt, quantity=1, **overrides):
    unit_price_cents = overrides.get("unitPriceCents", hunt.price_cents)
    defaults = {
        "huntId": str(hunt.id),
        "quantity": quantity,
        "method": "cash",
        "unitPriceCents": unit_price_cents,
        "tenderedCents": unit_price_cents * quantity,
        "clientRef": str(uuid4()),
    }
    return defaults | overrides


def build_replay_body(hunt, quantity=1, **overrides):
    defaults = {"queuedAt": get_current_time().isoformat()}
    return build_sale_body(hunt, quantity, **defaults | overrides)


def post_cash_sale(staff, hunt, quantity=1, **overrides):
    return staff.post("/sales", build_sale_body(hunt, quantity, **overrides))


def post_card_sale(staff, hunt, quantity=1, **overrides):
    return post_cash_sale(staff, hunt, quantity, method="card", tenderedCents=None, **overrides)


def post_replay(staff, hunt, quantity=1, **overrides):
    return staff.post("/sales", build_replay_body(hunt, quantity, **overrides))


def post_price_conflict(staff, hunt, quantity=1, **overrides):
    """Replay a sale at 1000 minor units a ticket, which must differ from the price of `hunt`."""
    return post_replay(staff, hunt, quantity, unitPriceCents=1000, **overrides)


def post_payment_result(staff, sale, outcome="paid", **overrides):
    return staff.post(f"/sales/{sale['id']}/payment-result", {"outcome": outcome} | overrides)


def post_paid_card_sale(staff, hunt, quantity=1, **overrides):
    return post_payment_result(staff, post_card_sale(staff, hunt, quantity).json(), **overrides)


def post_acceptance(staff, sale):
    return staff.post(f"/sales/{sale['id']}/accept")


def post_refund(staff, sale, codes=None, **overrides):
    code_ids = None if codes is None else [code["id"] for code in codes]
    defaults = {"reason": "Rain", "codeIds": code_ids}
    return staff.post(f"/sales/{sale['id']}/refund", defaults | overrides)


def fetch_sale(staff, sale):
    return staff.get(f"/sales/{sale['id']}").json()


def fetch_sales(staff, **parameters):
    return staff.get("/sales", params={"limit": 200} | parameters).json()["items"]


def fetch_remaining_capacity(staff, hunt):
    return staff.get(f"/hunts/{hunt.id}").json()["remainingCapacity"]


def build_report_parameters(**overrides):
    """By default the range covers the last 40 days and the next 40."""
    today = get_current_time().date()
    margin = timedelta(days=40)
    return {"startDate": str(today - margin), "endDate": str(today + margin)} | overrides


def fetch_report(staff, **overrides):
    return staff.get("/reports/sales", params=build_report_parameters(**overrides)).json()


def get_fields(record, *field_names):
    return tuple(record[field_name] for field_name in field_names)
