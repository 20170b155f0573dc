from math import asin, cos, radians, sin, sqrt

EARTH_RADIUS_METERS = 6_371_000
FAR_ARRIVAL_METERS = 300


def get_distance_meters(from_lat: float, from_lng: float, to_lat: float, to_lng: float) -> float:
    """Returns the great-circle distance, by the haversine formula."""
    lat_term = sin(radians(to_lat - from_lat) / 2) ** 2
    lng_term = sin(radians(to_lng - from_lng) / 2) ** 2
    haversine = lat_term + cos(radians(from_lat)) * cos(radians(to_lat)) * lng_term
    # Rounding can push the haversine of antipodal points above 1.
    return 2 * EARTH_RADIUS_METERS * asin(sqrt(min(1, haversine)))
