"""Checks the sale invariants after each step of seeded random operation sequences."""

from datetime import timedelta

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)

from dev.databases import delete_redis_keys
from tests.support.factories import create_hunt, create_location
from tests.support.participants import redeem_code
from tests.support.sales import (
    fetch_report,
    fetch_sale,
    fetch_sales,
    post_acceptance,
    post_card_sale,
    post_cash_sale,
    post_payment_result,
    post_refund,
    post_replay,
)

PRICE_CENTS = 1500
QUANTITIES = st.integers(1, 3)
CODE_INDEXES = st.integers(0, 2)


class SalesMachine(RuleBasedStateMachine):
    """Counts the tickets paid for and refunded at the register, independently of the server."""

    sales = Bundle("sales")
    card_sales = Bundle("card_sales")

    def __init__(self, director, clock):
        super().__init__()
        self.director = director
        self.clock = clock
        self.capacity = 5
        self.hunt = create_hunt(
            create_location(), "live", capacity=self.capacity, price_cents=PRICE_CENTS
        )
        # Each element is (sale id, ticket index).
        self.paid_tickets = set()
        self.refunded_tickets = set()

    @rule(
        target=sales, post_sale=st.sampled_from([post_cash_sale, post_replay]), quantity=QUANTITIES
    )
    def create_cash_sale(self, post_sale, quantity):
        response = post_sale(self.director, self.hunt, quantity)
        if post_sale is post_cash_sale and response.status_code == 409:
            return multiple()
        sale = response.raise_for_status().json()
        self.paid_tickets |= get_tickets(sale)
        return sale

    @rule(targets=(sales, card_sales), quantity=QUANTITIES)
    def create_reservation(self, quantity):
        response = post_card_sale(self.director, self.hunt, quantity)
        return multiple() if response.status_code == 409 else response.raise_for_status().json()

    @rule(sale=card_sales, outcome=st.sampled_from(["paid", "declined", "cancelled"]))
    def send_payment_result(self, sale, outcome):
        post_payment_result(self.director, sale, outcome).raise_for_status()
        if outcome == "paid":
            self.paid_tickets |= get_tickets(sale)

    @rule(minutes=st.sampled_from([5, 10]))
    def advance_clock(self, minutes):
        self.clock.shift(timedelta(minutes=minutes))

    @rule(sale=sales)
    def accept_conflict(self, sale):
        if fetch_sale(self.director, sale)["conflictReason"]:
            self.capacity = max(self.capacity, self.count_allocated_tickets() + sale["quantity"])
            post_acceptance(self.director, sale).raise_for_status()

    @rule(sale=sales)
    def refund_sale(self, sale):
        paid_tickets = get_tickets(sale) & self.paid_tickets
        assert post_refund(self.director, sale).status_code == (200 if paid_tickets else 409)
        self.refunded_tickets |= paid_tickets

    @rule(sale=sales, index=CODE_INDEXES)
    def refund_ticket(self, sale, index):
        if code := self.find_code(sale, index):
            post_refund(self.director, sale, [code]).raise_for_status()
            self.refunded_tickets.add((sale["id"], index))

    @rule(sale=sales, index=CODE_INDEXES)
    def redeem_ticket(self, sale, index):
        if code := self.find_code(sale, index):
            response = redeem_code(self.director.client, code["code"])
            assert not response.is_server_error
            assert response.is_success == (code["status"] == "issued")

    @invariant()
    def check_allocation_within_capacity(self):
        hunt = self.director.get(f"/hunts/{self.hunt.id}").json()
        assert hunt["capacity"] == self.capacity
        assert hunt["allocatedTicketCount"] == self.count_allocated_tickets() <= self.capacity

    @invariant()
    def check_valid_codes_match_paid_tickets(self):
        for sale in self.fetch_hunt_sales():
            tickets = get_tickets(sale) & (self.paid_tickets - self.refunded_tickets)
            assert count_valid_codes(sale) == (len(tickets) if sale["status"] == "paid" else 0)

    @invariant()
    def check_report_matches_money(self):
        items = fetch_report(self.director, locationId=str(self.hunt.location_id))["items"]
        gross_cents = len(self.paid_tickets) * PRICE_CENTS
        refunded_cents = len(self.refunded_tickets) * PRICE_CENTS
        assert sum(item["grossCents"] for item in items) == gross_cents
        assert sum(item["netCents"] for item in items) == gross_cents - refunded_cents

    def fetch_hunt_sales(self):
        return fetch_sales(self.director, huntId=str(self.hunt.id))

    def find_code(self, sale, index):
        codes = fetch_sale(self.director, sale)["codes"]
        return codes[index] if index < len(codes) else None

    def count_allocated_tickets(self):
        return sum(
            sale["quantity"] if is_reservation(sale) else count_valid_codes(sale)
            for sale in self.fetch_hunt_sales()
        )


def get_tickets(sale):
    return {(sale["id"], index) for index in range(sale["quantity"])}


def is_reservation(sale):
    return sale["status"] == "pending" and sale["conflictReason"] is None


def count_valid_codes(sale):
    return sum(code["status"] != "void" for code in sale["codes"])


def test_random_operations_preserve_the_sale_invariants(director, clock):
    @seed(1)
    def create_machine():
        # Earlier examples' failed redemptions count toward the same rate limit.
        delete_redis_keys()
        return SalesMachine(director, clock)

    run_state_machine_as_test(
        create_machine,
        settings=settings(
            max_examples=25,
            stateful_step_count=25,
            database=None,
            deadline=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
