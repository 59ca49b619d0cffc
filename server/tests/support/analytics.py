"""Reads the analytics routes after a run of the periodic task."""

from huntdesk.analytics.rollup import refresh_stats


def fetch_dashboard(director, days=7):
    refresh_stats()
    return director.get("/analytics/locations", params={"days": days}).json()


def fetch_location_analytics(director, location, days=7):
    refresh_stats()
    return director.get(f"/analytics/locations/{location.id}", params={"days": days}).json()


def fetch_daily_values(director, location, field_name):
    """Return the values of `field_name` that are neither zero nor null, by day."""
    daily = fetch_location_analytics(director, location, days=30)["daily"]
    return {item["day"]: item[field_name] for item in daily if item[field_name]}
