from math import asin, cos, radians, sin, sqrt

EARTH_RADIUS_M = 6_371_008.8
MAX_SITE_DISTANCE_M = 500


def compute_distance_m(lat_a: float, lng_a: float, lat_b: float, lng_b: float) -> float:
    """Return the great-circle distance between two positions, by the haversine formula."""
    haversine = (
        sin(radians(lat_b - lat_a) / 2) ** 2
        + cos(radians(lat_a)) * cos(radians(lat_b)) * sin(radians(lng_b - lng_a) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * asin(sqrt(min(1.0, haversine)))
