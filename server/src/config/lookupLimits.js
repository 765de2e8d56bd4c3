// openapi.yaml states each of these to clients.
export const MAX_NEARBY_STATIONS = 200;
export const MAX_ROUTE_STATIONS = 1000;
export const MAX_SEARCH_RESULTS = 8;
export const ROUTE_CORRIDOR_KM = 5;
