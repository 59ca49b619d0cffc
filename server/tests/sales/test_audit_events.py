from sqlalchemy import select

from huntdesk.database import begin_transaction
from huntdesk.models.audit import AuditEvent
from tests.support.sales import (
    post_acceptance,
    post_card_sale,
    post_cash_sale,
    post_payment_result,
    post_price_conflict,
    post_refund,
    post_replay,
)


def load_audit_events():
    with begin_transaction() as session:
        return session.scalars(select(AuditEvent).order_by(AuditEvent.id)).all()


def test_each_change_of_a_sale_is_audited_once(operator, hunt):
    sale = post_card_sale(operator, hunt).json()
    post_card_sale(operator, hunt, clientRef=sale["clientRef"])
    for outcome in ("declined", "declined", "paid", "paid"):
        post_payment_result(operator, sale, outcome)
    for _ in range(2):
        post_refund(operator, sale)

    actions = [event.action for event in load_audit_events()]

    assert actions == ["sale.created", "sale.declined", "sale.paid", "sale.refunded"]


def test_replay_by_another_user_audits_uploader_and_seller(operator, seller, hunt):
    post_replay(operator, hunt, sellerId=str(seller.id))

    [event] = load_audit_events()

    assert (event.actor_id, event.details["sellerId"]) == (operator.id, str(seller.id))


def test_acceptance_audits_the_conflict_reason(operator, hunt):
    post_acceptance(operator, post_price_conflict(operator, hunt).json())

    event = load_audit_events()[-1]

    assert (event.action, event.details) == ("sale.accepted", {"conflictReason": "price_mismatch"})


def test_refund_audits_amount_and_reason(operator, hunt):
    post_refund(operator, post_cash_sale(operator, hunt, 2).json(), reason="Rain")

    expected_details = {"ticketCount": 2, "amountCents": 3000, "currency": "USD", "reason": "Rain"}
    assert load_audit_events()[-1].details == expected_details
