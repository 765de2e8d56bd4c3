-- Up Migration

-- A point is (longitude, latitude) in degrees. No function here is STRICT, so that the planner
-- inlines them.

CREATE FUNCTION get_distance_km(a point, b point) RETURNS float8
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 2 * 6371.0088 * asin(sqrt(least(1,
  sin(radians(b[1] - a[1]) / 2) ^ 2
  + cos(radians(a[1])) * cos(radians(b[1])) * sin(radians(b[0] - a[0]) / 2) ^ 2
)));

-- The offset of target from origin in km east (x) and north (y). Accurate over some tens of km.
CREATE FUNCTION get_offset_km(origin point, target point) RETURNS point
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN point(
  (target[0] - origin[0] - 360 * round((target[0] - origin[0]) / 360))
    * cos(radians(origin[1])) * 111.195,
  (target[1] - origin[1]) * 111.195
);

-- Boxes that cover a circle: one, or two where the circle crosses the antimeridian.
CREATE FUNCTION get_bounding_boxes(center point, radius_km float8) RETURNS SETOF box
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE ROWS 1
AS $$
DECLARE
  lat_span float8 := degrees(radius_km / 6371);
  lng_span float8;
  bounds box;
BEGIN
  IF abs(center[1]) + lat_span >= 90 THEN
    -- A circle around a pole spans every longitude.
    RETURN NEXT box(point(-180, center[1] - lat_span), point(180, center[1] + lat_span));
    RETURN;
  END IF;
  lng_span := asind(sind(lat_span) / cosd(center[1]));
  bounds := box(center - point(lng_span, lat_span), center + point(lng_span, lat_span));
  RETURN NEXT bounds;
  IF abs(center[0]) + lng_span >= 180 THEN
    RETURN NEXT bounds - point(360 * sign(center[0]), 0);
  END IF;
END
$$;

-- Down Migration

DROP FUNCTION get_distance_km, get_offset_km, get_bounding_boxes;
