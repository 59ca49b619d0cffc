from datetime import timedelta

import pytest

from dev.mail_sink import MailSink
from huntdesk.clock import get_current_time
from huntdesk.mail.delivery import CLAIM_TIMEOUT, claim_due_mail, deliver_due_mail
from huntdesk.mail.tasks import delete_expired_mail
from huntdesk.models.mail import OutboxMail
from tests.support.accounts import (
    EMAIL,
    deliver_mail,
    get_invitation_status,
    invite_staff,
    list_records,
    receive_mail,
)
from tests.support.clients import run_concurrently


class RejectingSink(MailSink):
    """Answers `reply` for EMAIL and accepts every other recipient."""

    def __init__(self, reply):
        super().__init__()
        self.reply = reply

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if address == EMAIL:
            return self.reply
        envelope.rcpt_tos.append(address)
        return "250 OK"


@pytest.fixture(autouse=True)
def staff_id(clock, director):
    return invite_staff(director).json()["id"]


def get_next_attempt_time():
    [mail] = list_records(OutboxMail)
    return mail.next_attempt_at


def test_failure_is_shown_on_the_staff_member(director, staff_id):
    deliver_due_mail()

    member = director.get(f"/staff/{staff_id}").json()
    assert member["invitationStatus"] == "mail_failed"
    assert member["mailFailureReason"] == "Huntdesk couldn't connect to the mail server"


def test_successful_retry_clears_the_failure(clock, director, staff_id):
    deliver_due_mail()
    clock.move_to(get_next_attempt_time() + timedelta(seconds=1))

    deliver_mail()

    assert get_invitation_status(director, staff_id) == "pending"


def test_retry_delay_doubles_up_to_five_minutes(clock):
    delays = []
    for _ in range(8):
        deliver_due_mail()
        delays.append((get_next_attempt_time() - get_current_time()).total_seconds())
        clock.shift(timedelta(hours=1))

    assert delays == [5, 10, 20, 40, 80, 160, 300, 300]


def test_failed_mail_is_not_retried_before_its_delay():
    deliver_due_mail()

    assert deliver_mail() == []


def test_retries_stop_after_the_link_lifetime(clock):
    clock.shift(timedelta(days=7))

    deliver_due_mail()

    assert get_next_attempt_time() is None


@pytest.mark.parametrize(("reply", "is_retried"), [("450 Try later", True), ("550 Unknown", False)])
def test_only_a_temporary_rejection_is_retried(reply, is_retried):
    deliver_mail(sink=RejectingSink(reply))

    assert (get_next_attempt_time() is not None) == is_retried


def test_rejected_address_does_not_block_later_mail(clock, director):
    clock.shift(timedelta(seconds=1))
    invite_staff(director, email="other@example.com")

    [mail] = deliver_mail(sink=RejectingSink("550 Unknown"))

    assert mail.recipient == "other@example.com"


def test_address_that_is_invalid_in_a_header_fails(director):
    staff_id = invite_staff(director, email="=?utf-8?q?a=0ab?=@example.com").json()["id"]

    deliver_mail()

    assert get_invitation_status(director, staff_id) == "mail_failed"


def test_rejection_is_logged_without_the_email(capsys):
    deliver_mail(sink=RejectingSink(f"550 {EMAIL} is unknown"))

    output = capsys.readouterr().out
    assert "mail_failed" in output
    assert EMAIL not in output


def test_sent_mail_is_not_sent_again(clock):
    deliver_mail()
    clock.shift(timedelta(hours=1))

    assert deliver_mail() == []


def test_mail_of_a_killed_worker_is_sent_after_the_claim_timeout(clock):
    claim_due_mail()
    clock.shift(CLAIM_TIMEOUT)

    assert len(deliver_mail()) == 1


def test_concurrent_workers_send_each_mail_once(director):
    emails = [f"invited-{index}@example.com" for index in range(8)]
    for email in emails:
        invite_staff(director, email=email)

    with receive_mail() as received:
        run_concurrently(lambda _: deliver_due_mail(), range(4))

    assert sorted(mail.recipient for mail in received) == [*emails, EMAIL]


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(29, 1), (31, 0)])
def test_cleanup_deletes_mail_after_30_days(clock, elapsed_days, expected_count):
    clock.shift(timedelta(days=elapsed_days))

    delete_expired_mail()

    assert len(list_records(OutboxMail)) == expected_count
