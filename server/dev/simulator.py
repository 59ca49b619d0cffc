"""Plays a hunt through the participant API: `python -m dev.simulator --help`."""

import random
import sys
import time
from collections.abc import Iterator
from dataclasses import dataclass
from typing import Annotated, Any
from uuid import uuid4

import typer
from httpx2 import Client, TransportError

from dev.logins import DEV_EMAILS, DEV_PASSWORD
from dev.pictures import draw_team_picture
from huntdesk.sales.schemas import MAX_QUANTITY

JsonObject = dict[str, Any]

TEAM_ADJECTIVES = ["Amber", "Brisk", "Curious", "Daring", "Lucky", "Nimble", "Roaming", "Sly"]
TEAM_NOUNS = ["Badgers", "Comets", "Foxes", "Herons", "Magpies", "Otters", "Sleuths", "Trekkers"]

app = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


class SimulationError(Exception):
    pass


@dataclass(frozen=True)
class ApiClient:
    client: Client
    token: str | None = None

    def send_request(self, method: str, path: str, **options: Any) -> JsonObject:  # noqa: ANN401
        headers = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        response = self.client.request(method, path, headers=headers, **options)
        body: JsonObject = response.json()
        if response.is_error:
            raise SimulationError(
                f"{method} {path} returned {response.status_code}: {body['message']}"
            )
        return body


def find_live_hunt(staff: ApiClient, name: str) -> JsonObject:
    hunts: list[JsonObject] = staff.send_request(
        "GET", "/hunts", params={"status": "live", "search": name}
    )["items"]
    for hunt in hunts:
        if hunt["suspensionReason"] is None:
            return hunt
    raise SimulationError(f'No live, unsuspended hunt matches --hunt "{name}"')


def sell_codes(staff: ApiClient, hunt: JsonObject, ticket_count: int) -> list[str]:
    if ticket_count > hunt["remainingCapacity"]:
        raise SimulationError(
            f"--participants {ticket_count} exceeds the remaining capacity of "
            f'"{hunt["name"]}", which is {hunt["remainingCapacity"]}'
        )
    codes: list[str] = []
    while quantity := min(MAX_QUANTITY, ticket_count - len(codes)):
        body = {
            "huntId": hunt["id"],
            "quantity": quantity,
            "method": "cash",
            "unitPriceCents": hunt["priceCents"],
            "tenderedCents": hunt["priceCents"] * quantity,
            "clientRef": str(uuid4()),
        }
        codes += [item["code"] for item in staff.send_request("POST", "/sales", json=body)["codes"]]
    return codes


def redeem_code(client: Client, code: str) -> ApiClient:
    display_name = f"{random.choice(TEAM_ADJECTIVES)} {random.choice(TEAM_NOUNS)}"
    body = {"code": code, "displayName": display_name, "clientRef": str(uuid4())}
    redemption = ApiClient(client).send_request("POST", "/participant/redemptions", json=body)
    return ApiClient(client, redemption["participantToken"])


def build_submission(staff: ApiClient, challenge: JsonObject, stop: JsonObject) -> JsonObject:
    submission = {"challengeId": challenge["id"]}
    if challenge["type"] == "question":
        submission["answer"] = staff.send_request("GET", f"/challenges/{challenge['id']}")["answer"]
    elif challenge["type"] == "checkin":
        submission |= {"lat": stop["lat"], "lng": stop["lng"]}
    return submission


def send_submission(
    participant: ApiClient, challenge_type: str, submission: JsonObject
) -> JsonObject:
    if challenge_type in ("photo", "pose"):
        picture = draw_team_picture(uuid4().hex, is_posing=challenge_type == "pose")
        return participant.send_request(
            "POST", "/participant/media-completions", data=submission, files={"file": picture}
        )
    return participant.send_request("POST", "/participant/completions", json=submission)


def start_game(staff: ApiClient, participant: ApiClient) -> Iterator[str]:
    """Return an iterator that completes one challenge per step and yields its description.

    The answers are read first, because a slow game outlasts the access token of `staff`.
    """
    state = participant.send_request("GET", "/participant/hunt")
    stops_by_id = {stop["id"]: stop for stop in state["stops"]}
    submissions = [
        build_submission(staff, challenge, stops_by_id[challenge["stopId"]])
        for challenge in state["challenges"]
    ]

    def complete_challenges() -> Iterator[str]:
        for challenge, submission in zip(state["challenges"], submissions, strict=True):
            xp = send_submission(participant, challenge["type"], submission)["xpAwarded"]
            yield f"{state['participant']['displayName']}: {challenge['title']}, +{xp} XP"

    return complete_challenges()


def interleave_games(games: list[Iterator[str]], delay_seconds: float) -> None:
    """Advance a random game at each step, so that the ranking changes."""
    while games:
        game = random.choice(games)
        if description := next(game, None):
            typer.echo(description)
            time.sleep(delay_seconds)
        else:
            games.remove(game)


@app.command()
def main(
    codes: Annotated[
        list[str] | None,
        typer.Option("--code", help="Unlock code to redeem; repeatable. Nothing is sold."),
    ] = None,
    hunt_name: Annotated[
        str, typer.Option("--hunt", help="Part of the name of the live hunt to sell tickets for.")
    ] = "",
    participant_count: Annotated[
        int, typer.Option("--participants", min=1, help="Number of tickets to sell and redeem.")
    ] = 3,
    delay_seconds: Annotated[
        float, typer.Option("--delay", min=0, help="Seconds between completions.")
    ] = 1,
    api_url: Annotated[str, typer.Option(help="Base URL of the API.")] = "http://127.0.0.1:8000",
    email: Annotated[
        str, typer.Option(help="Operator or Director who sells tickets and reads answers.")
    ] = DEV_EMAILS["director"],
    password: Annotated[str, typer.Option(help="Password of --email.")] = DEV_PASSWORD,
) -> None:
    """Redeem the given codes, or sell and redeem new ones, and complete every challenge."""
    try:
        with Client(base_url=api_url, timeout=60) as client:
            credentials = {"email": email, "password": password}
            tokens = ApiClient(client).send_request("POST", "/auth/login", json=credentials)
            staff = ApiClient(client, tokens["accessToken"])
            if not codes:
                hunt = find_live_hunt(staff, hunt_name)
                codes = sell_codes(staff, hunt, participant_count)
                typer.echo(f"Sold {', '.join(codes)} for {hunt['name']}")
            games = [start_game(staff, redeem_code(client, code)) for code in codes]
            interleave_games(games, delay_seconds)
    except SimulationError as error:
        sys.exit(str(error))
    except TransportError as error:
        sys.exit(f"Request to --api-url {api_url} failed: {error}")


if __name__ == "__main__":
    app()
