"""A row of the route table, and the request that it describes."""

import json
from string import Template
from urllib.parse import urlencode

import pytest

from tests.support.clients import build_bearer_headers
from tests.support.images import build_photo
from tests.support.scenario import Scenario


class Route:
    """A valid request to `name`, which is a method and a path, and the roles that may send it.

    `fields` is the query of a GET and the body of any other method. Each `$name` in it, like each
    path parameter, is a key of the Scenario that `scenario_options` describe.
    """

    def __init__(self, name, roles=(), fields=None, **scenario_options):
        self.name = name
        self.method, self.path = name.split()
        self.roles = roles
        self.fields = fields or {}
        self.scenario_options = scenario_options

    def __repr__(self):
        return self.name

    def create_scenario(self, client, role="director"):
        return Scenario(client, role, **self.scenario_options)

    def build_fields(self, scenario):
        return json.loads(Template(json.dumps(self.fields)).substitute(scenario))

    def send_request(self, scenario, token, /, **overrides):
        """Send `token` as Bearer unless it is None. Keyword arguments override fields."""
        url = self.path.format_map(scenario)
        headers = build_bearer_headers(token) if token else {}
        fields = self.build_fields(scenario) | overrides
        return self.send_fields(scenario.client, url, headers, fields)

    def send_fields(self, client, url, headers, fields):
        # The client's own encoders refuse NaN and lone surrogates.
        if self.method == "GET":
            return client.get(f"{url}?{urlencode(fields, errors='surrogatepass')}", headers=headers)
        headers = headers | {"Content-Type": "application/json"}
        return client.request(self.method, url, headers=headers, content=json.dumps(fields))

    def get_valid_token(self, scenario):
        return scenario.caller.access_token


class ParticipantRoute(Route):
    def get_valid_token(self, scenario):
        return scenario.participant.token


class UploadRoute(ParticipantRoute):
    def send_fields(self, client, url, headers, fields):
        return client.post(url, headers=headers, data=fields, files={"file": build_photo()})


def parametrize_routes(routes):
    return pytest.mark.parametrize("route", list(routes), ids=repr)
