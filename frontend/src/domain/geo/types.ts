export type Coordinate = { lat: number; lon: number };

export type LocationFix = Coordinate & {
  accuracyM: number;
  speedMps: number | null;
  /** Direction of travel, clockwise from true north. */
  courseDeg: number | null;
  timestampMs: number;
};
