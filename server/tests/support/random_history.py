"""Generates a company's history through the API, from a random seed."""

from datetime import UTC, datetime, timedelta
from random import Random

from huntdesk.analytics.rollup import refresh_stats
from huntdesk.clock import get_current_time
from tests.support.factories import create_challenge, create_hunt, create_location, create_stop
from tests.support.participants import ParticipantClient, revoke_completion
from tests.support.sales import (
    post_card_sale,
    post_cash_sale,
    post_paid_card_sale,
    post_price_conflict,
    post_refund,
    post_replay,
)

# Daylight saving time begins on 14 March: at 02:00 in Chicago, and at midnight in Havana.
START_TIME = datetime(2027, 3, 8, tzinfo=UTC)
END_TIME = datetime(2027, 3, 18, tzinfo=UTC)
TIMEZONES = ["America/Chicago", "America/Havana", "Asia/Kathmandu", "Pacific/Kiritimati"]
CURRENCIES = ["USD", "JPY", "OMR"]
MAX_STEP_MINUTES = 120


class RandomHistory:
    def __init__(self, seed, clock, director):
        self.random = Random(seed)
        self.clock = clock
        self.director = director
        self.locations = [
            create_location(timezone=timezone, currency=currency)
            for timezone, currency in zip(TIMEZONES, CURRENCIES, strict=False)
        ]
        self.questions_by_hunt = dict(map(self.create_playable_hunt, self.locations * 2))
        self.sales = []
        # Pairs of a participant and a question that they have not completed.
        self.open_attempts = []
        self.attempts_by_completion_id = {}

    def create_playable_hunt(self, location):
        starts_at = START_TIME + timedelta(hours=self.random.uniform(0, 48))
        ends_at = END_TIME + timedelta(days=1)
        hunt = create_hunt(
            location, "published", starts_at=starts_at, ends_at=ends_at, capacity=999
        )
        first_stop, second_stop = create_stop(hunt, order=1), create_stop(hunt, order=2)
        return hunt, [create_challenge(stop) for stop in (first_stop, first_stop, second_stop)]

    def choose_hunt(self):
        return self.random.choice(list(self.questions_by_hunt))

    def sell_tickets(self):
        post_sale = self.random.choice(
            [post_cash_sale, post_card_sale, post_paid_card_sale, post_price_conflict]
        )
        response = post_sale(self.director, self.choose_hunt(), self.random.randint(1, 3))
        self.sales.append(response.raise_for_status().json())

    def replay_offline_sale(self):
        queued_at = get_current_time() - timedelta(hours=self.random.uniform(1, 120))
        response = post_replay(self.director, self.choose_hunt(), queuedAt=queued_at.isoformat())
        self.sales.append(response.raise_for_status().json())

    def refund_ticket(self):
        if self.sales:
            sale = self.random.choice(self.sales)
            post_refund(self.director, sale, sale["codes"][:1] or None)

    def add_participant(self):
        hunt = self.choose_hunt()
        participant = ParticipantClient(self.director.client, hunt)
        self.open_attempts += [(participant, question) for question in self.questions_by_hunt[hunt]]

    def complete_question(self):
        if self.open_attempts:
            participant, question = attempt = self.random.choice(self.open_attempts)
            response = participant.answer_correctly(question)
            # Fails until the hunt has started.
            if response.is_success:
                self.open_attempts.remove(attempt)
                self.attempts_by_completion_id[response.json()["id"]] = attempt

    def revoke_completion(self):
        if self.attempts_by_completion_id:
            completion_id = self.random.choice(list(self.attempts_by_completion_id))
            revoke_completion(self.director, {"id": completion_id}).raise_for_status()
            self.open_attempts.append(self.attempts_by_completion_id.pop(completion_id))

    def change_timezone(self):
        body = {"timezone": self.random.choice(TIMEZONES)}
        self.director.patch(f"/locations/{self.locations[-1].id}", body).raise_for_status()

    def generate_events(self):
        """Interleave the events with roll-ups, so that each roll-up finds different changes."""
        weights = {
            self.sell_tickets: 10,
            self.replay_offline_sale: 5,
            self.refund_ticket: 6,
            self.add_participant: 10,
            self.complete_question: 42,
            self.revoke_completion: 8,
            self.change_timezone: 1,
            refresh_stats: 18,
        }
        while get_current_time() < END_TIME:
            self.clock.shift(timedelta(minutes=self.random.uniform(0, MAX_STEP_MINUTES)))
            [apply_event] = self.random.choices(list(weights), list(weights.values()))
            apply_event()
