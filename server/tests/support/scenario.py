"""The records that a row of the route table refers to."""

from functools import cached_property
from secrets import token_hex
from uuid import uuid4

from dev.sso_issuer import build_claims, sign_claims
from huntdesk.auth.sign_ins import issue_tokens
from huntdesk.media.storage import get_photo_path, get_thumbnail_path, write_file_atomically
from huntdesk.sales.receipt_tokens import hash_receipt_token
from tests.support import factories
from tests.support.accounts import create_link_token
from tests.support.clients import StaffClient
from tests.support.images import build_photo
from tests.support.participants import ParticipantClient
from tests.support.sales import post_card_sale, post_price_conflict


class Scenario:
    """One hunt with its records, and a staff member of `role` who has it in scope.

    `hunt` is the hunt's status, `sale` is "paid", "reservation" or "conflict", and `challenge`
    holds column values of the challenge.

    Each record is created on first use. `scenario["hunt_id"]` is `scenario.hunt.id`, and any other
    key is the attribute of that name.
    """

    def __init__(self, client, role="director", *, hunt="paused", sale="paid", challenge=None):
        self.client = client
        self.role = role
        self.hunt_status = hunt
        self.sale_type = sale
        if challenge:
            self.challenge = self.create_challenge(**challenge)

    def __getitem__(self, name):
        if hasattr(Scenario, name):
            return str(getattr(self, name))
        return str(getattr(self, name.removesuffix("_id")).id)

    @cached_property
    def location(self):
        return factories.create_location()

    @cached_property
    def author(self):
        """Created the hunt and made its sales, so that no caller sees them as their own."""
        return factories.create_staff("director")

    @cached_property
    def hunt(self):
        return factories.create_hunt(self.location, self.hunt_status, created_by=self.author.id)

    @cached_property
    def account(self):
        return factories.create_account()

    @cached_property
    def caller(self):
        profile = factories.create_staff(self.role, [self.location], self.account)
        if self.role == "concierge":
            factories.assign_concierge(self.hunt, profile)
        return StaffClient(self.client, profile)

    @cached_property
    def staff(self):
        """A Concierge who has not accepted their invitation."""
        account = factories.create_account(password_hash=None)
        return factories.create_staff("concierge", account=account)

    @cached_property
    def stop(self):
        return factories.create_stop(self.hunt)

    def create_challenge(self, **overrides):
        return factories.create_challenge(self.stop, author_id=self.author.id, **overrides)

    challenge = cached_property(create_challenge)

    @cached_property
    def participant(self):
        return ParticipantClient(self.client, self.hunt)

    @cached_property
    def completion(self):
        file_name = f"{token_hex(16)}.jpg"
        for path in (get_photo_path(file_name), get_thumbnail_path(file_name)):
            write_file_atomically(path, build_photo())
        return factories.create_completion(
            self.participant.record, self.challenge, media_file_name=file_name
        )

    @cached_property
    def unlock_code(self):
        return factories.create_unlock_codes(self.hunt, 1)[0]

    @cached_property
    def sale_id(self):
        if self.sale_type == "paid":
            return self.unlock_code.sale_id
        post_sale = {"reservation": post_card_sale, "conflict": post_price_conflict}[self.sale_type]
        return post_sale(StaffClient(self.client, self.author), self.hunt).json()["id"]

    @cached_property
    def sale_location_id(self):
        return factories.create_sale(self.hunt).location_id

    @cached_property
    def shift_id(self):
        body = {"locationId": self["location_id"], "openingCashCents": 0}
        return self.caller.post("/shifts", body).json()["id"]

    @cached_property
    def receipt_token(self):
        token = token_hex(16)
        factories.create_sale(self.hunt, receipt_token_hash=hash_receipt_token(token))
        return token

    @cached_property
    def invitation_token(self):
        return create_link_token(self.staff.account_id, "invitation")

    @cached_property
    def reset_token(self):
        return create_link_token(self.caller.profile.account_id, "password_reset")

    @property
    def refresh_token(self):
        return issue_tokens(self.caller.sign_in).refresh_token

    @property
    def sso_token(self):
        return sign_claims(build_claims(self.email))

    @property
    def email(self):
        return self.account.email

    @property
    def code(self):
        return self.unlock_code.code

    @property
    def client_ref(self):
        return uuid4()
