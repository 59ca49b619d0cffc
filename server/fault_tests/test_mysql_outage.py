from tests.support.accounts import post_login
from tests.support.clients import run_concurrently
from tests.support.responses import get_error
from tests.support.sales import post_cash_sale


def test_requests_get_503_without_mysql(simulate_outage, mysql, client, scenario):
    seller, participant, question = scenario.caller, scenario.participant, scenario.challenge
    requests = [
        lambda: client.get("/health/ready"),
        lambda: post_login(client),
        lambda: seller.get("/hunts"),
        lambda: post_cash_sale(seller, scenario.hunt),
        lambda: participant.answer_correctly(question),
    ]

    with simulate_outage(mysql):
        responses = run_concurrently(lambda send_request: send_request(), requests)

    assert {get_error(response) for response in responses} == {(503, "service_unavailable")}


def test_process_stays_live_without_mysql(simulate_outage, mysql, client):
    with simulate_outage(mysql):
        assert client.get("/health").status_code == 200
