from datetime import timedelta

import pytest
import segno
from sqlalchemy import select
from structlog.testing import capture_logs

from huntdesk.database import begin_transaction
from huntdesk.models.base import Base
from tests.support.factories import create_hunt, create_location
from tests.support.responses import get_error
from tests.support.sales import (
    get_fields,
    post_card_sale,
    post_cash_sale,
    post_price_conflict,
    post_refund,
    post_replay,
)

RECEIPT_TOKEN = "0123456789abcdef0123456789abcdef"
RECEIPT_PATH = f"/receipts/{RECEIPT_TOKEN}"
RELOAD_ATTRIBUTE = 'http-equiv="refresh"'


@pytest.fixture
def sale(operator, hunt):
    """Two tickets at 1500, sold with RECEIPT_TOKEN."""
    return post_cash_sale(operator, hunt, 2, receiptToken=RECEIPT_TOKEN).json()


def test_page_reloads_until_the_sale_arrives(client):
    page = client.get(RECEIPT_PATH).raise_for_status().text

    assert "Your codes are on their way" in page
    assert RELOAD_ATTRIBUTE in page


def test_page_of_a_paid_sale_does_not_reload(client, sale):
    assert RELOAD_ATTRIBUTE not in client.get(RECEIPT_PATH).raise_for_status().text


def test_page_shows_each_code_with_its_qr_code(client, sale):
    page = client.get(RECEIPT_PATH).text

    for unlock_code in sale["codes"]:
        assert f">{unlock_code['code']}<" in page
        assert segno.make_qr(unlock_code["code"]).png_data_uri(scale=8) in page


@pytest.mark.parametrize(
    ("currency", "expected_total"), [("USD", "$30.00"), ("JPY", "¥3,000"), ("OMR", "3.000")]
)
def test_page_shows_the_total_in_its_currency(client, director, currency, expected_total):
    hunt = create_hunt(create_location(currency=currency), "live", price_cents=1500)
    post_cash_sale(director, hunt, 2, receiptToken=RECEIPT_TOKEN)

    assert f"{expected_total}<" in client.get(RECEIPT_PATH).text


def test_page_shows_the_hunt_name_as_text(client, operator, location):
    hunt = create_hunt(location, "live", name="<b>Night</b> & Day")
    post_cash_sale(operator, hunt, receiptToken=RECEIPT_TOKEN)

    assert "&lt;b&gt;Night&lt;/b&gt; &amp; Day" in client.get(RECEIPT_PATH).text


def test_page_omits_a_refunded_code(client, operator, sale):
    post_refund(operator, sale, sale["codes"][:1])

    page = client.get(RECEIPT_PATH).text

    assert [unlock_code["code"] in page for unlock_code in sale["codes"]] == [False, True]


def test_page_reports_a_full_refund(client, operator, sale):
    post_refund(operator, sale)

    assert "This purchase was refunded" in client.get(RECEIPT_PATH).text


def test_page_of_a_conflict_refers_the_buyer_to_the_desk(client, operator, hunt):
    post_price_conflict(operator, hunt, receiptToken=RECEIPT_TOKEN)

    assert "Please go back to the desk" in client.get(RECEIPT_PATH).text


def test_page_reports_an_expired_card_sale(client, operator, hunt, clock):
    post_card_sale(operator, hunt, receiptToken=RECEIPT_TOKEN)
    clock.shift(timedelta(minutes=10))

    assert "We haven’t received this payment" in client.get(RECEIPT_PATH).text


def test_token_is_case_insensitive(client, sale):
    assert sale["codes"][0]["code"] in client.get(f"/receipts/{RECEIPT_TOKEN.upper()}").text


@pytest.mark.parametrize("token", [RECEIPT_TOKEN[:-1], f"{RECEIPT_TOKEN}%0A", "z" * 32])
def test_malformed_token_returns_a_404_page(client, token):
    response = client.get(f"/receipts/{token}")

    assert response.status_code == 404
    assert "This link isn’t complete" in response.text


def test_page_is_not_cached_indexed_or_sent_as_referrer(client, sale):
    headers = client.get(RECEIPT_PATH).headers

    values = get_fields(headers, "Cache-Control", "X-Robots-Tag", "Referrer-Policy")
    assert values == ("no-store", "noindex", "no-referrer")


def test_token_is_not_stored(sale):
    with begin_transaction() as session:
        rows = [session.execute(select(table)).all() for table in Base.metadata.sorted_tables]

    assert sale["clientRef"] in repr(rows)
    assert RECEIPT_TOKEN not in repr(rows)


def test_log_has_the_route_template_instead_of_the_token(client):
    with capture_logs() as log_entries:
        client.get(RECEIPT_PATH)

    assert [entry["route"] for entry in log_entries] == ["/receipts/{receipt_token}"]
    assert RECEIPT_TOKEN not in repr(log_entries)


def test_online_sale_with_a_reused_token_returns_409(operator, hunt, sale):
    response = post_cash_sale(operator, hunt, receiptToken=RECEIPT_TOKEN)

    assert get_error(response) == (409, "receipt_token_reused")


def test_replay_with_a_reused_token_is_stored_without_a_link(client, operator, hunt, sale):
    [replayed_code] = post_replay(operator, hunt, receiptToken=RECEIPT_TOKEN).json()["codes"]

    page = client.get(RECEIPT_PATH).text

    assert sale["codes"][0]["code"] in page
    assert replayed_code["code"] not in page
