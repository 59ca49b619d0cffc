"""A concurrent mix of sales, redemptions, completions and refunds."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from itertools import cycle
from random import Random
from threading import Event

from httpx2 import Client, TransportError

from dev.processes import wait_until
from tests.support.clients import StaffClient, build_bearer_headers
from tests.support.factories import (
    create_challenge,
    create_hunt,
    create_location,
    create_staff,
    create_stop,
)
from tests.support.participants import redeem_code, revoke_completion
from tests.support.responses import get_error
from tests.support.sales import (
    post_card_sale,
    post_cash_sale,
    post_payment_result,
    post_refund,
    post_replay,
)

REQUEST_TIMEOUT_SECONDS = 60
RECOVERY_TIMEOUT_SECONDS = 300
SELLER_COUNT = 4
SMALL_HUNT_COUNT = 80


class RetryingClient(Client):
    """Repeats a request after a network error or a 5xx, as the app does, on alternating APIs."""

    def __init__(self, api_urls):
        super().__init__(timeout=REQUEST_TIMEOUT_SECONDS)
        self.api_urls = cycle(api_urls)
        # The status code, or the name of the network error, of each failed attempt.
        self.failures = []

    def attempt_request(self, method, path, options):
        try:
            response = super().request(method, next(self.api_urls) + path, **options)
        except TransportError as error:
            self.failures.append(type(error).__name__)
            return None
        if response.is_server_error:
            self.failures.append(response.status_code)
            return None
        return response

    def request(self, method, url, **options):
        return wait_until(
            lambda: self.attempt_request(method, url, options), RECOVERY_TIMEOUT_SECONDS
        )


class Workload:
    """Sells out a series of small hunts beside one large hunt, and records each acknowledgement."""

    def __init__(self, client):
        self.client = client
        self.director = StaffClient(client, create_staff("director"))
        self.location = create_location()
        self.questions_by_hunt = {}
        self.large_hunt = self.create_playable_hunt(capacity=5000)
        self.small_hunts = [self.create_playable_hunt(capacity=10) for _ in range(SMALL_HUNT_COUNT)]
        self.sold_out_hunts = set()
        self.sales = []
        self.refunded_code_ids = []
        self.completion_ids = []

    def create_playable_hunt(self, capacity):
        hunt = create_hunt(self.location, "live", capacity=capacity, created_by=self.director.id)
        stop = create_stop(hunt)
        self.questions_by_hunt[hunt] = [
            create_challenge(stop, xp=xp, author_id=self.director.id) for xp in (30, 50)
        ]
        return hunt

    def choose_hunt(self, random):
        open_hunts = [hunt for hunt in self.small_hunts if hunt not in self.sold_out_hunts]
        return random.choice([self.large_hunt, *open_hunts[:1]])

    def sell_tickets(self, random, hunt):
        """Return the sale, or None if it exceeds the capacity of `hunt`."""
        post_sale = random.choice([post_cash_sale, post_card_sale, post_replay])
        response = post_sale(self.director, hunt, random.randint(1, 3))
        if get_error(response) == (409, "capacity_exceeded"):
            self.sold_out_hunts.add(hunt)
            return None
        sale = response.raise_for_status().json()
        if sale["method"] == "card":
            sale = post_payment_result(self.director, sale).raise_for_status().json()
        self.sales.append(sale)
        return sale

    def play_hunt(self, random, hunt, code):
        redemption = redeem_code(self.client, code["code"]).raise_for_status().json()
        headers = build_bearer_headers(redemption["participantToken"])
        for question in self.questions_by_hunt[hunt]:
            body = {"challengeId": str(question.id), "answer": question.answer}
            response = self.client.post("/participant/completions", json=body, headers=headers)
            completion = response.raise_for_status().json()
            self.completion_ids.append(completion["id"])
            if random.random() < 0.2:
                revoke_completion(self.director, completion).raise_for_status()

    def serve_buyers(self, random, stop_event):
        while not stop_event.is_set():
            hunt = self.choose_hunt(random)
            sale = self.sell_tickets(random, hunt)
            if sale and sale["codes"]:
                code = sale["codes"][0]
                self.play_hunt(random, hunt, code)
                if random.random() < 0.3:
                    post_refund(self.director, sale, [code]).raise_for_status()
                    self.refunded_code_ids.append(code["id"])

    @contextmanager
    def run_sellers(self):
        stop_event = Event()
        with ThreadPoolExecutor(SELLER_COUNT) as executor:
            futures = [
                executor.submit(self.serve_buyers, Random(seed), stop_event)
                for seed in range(SELLER_COUNT)
            ]
            try:
                yield
            finally:
                stop_event.set()
                for future in futures:
                    future.result()
