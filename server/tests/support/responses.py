def get_error(response):
    """Return the status and the error code, for a single comparison."""
    return response.status_code, response.json().get("code")


def get_item_values(response, field_name):
    return [item[field_name] for item in response.json()["items"]]
