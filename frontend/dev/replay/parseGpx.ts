import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { z } from 'zod';

import type { LocationFix } from '@/domain/geo/types';

const DEFAULT_ACCURACY_M = 5;
const MAX_DURATION_MS = 24 * 60 * 60 * 1000;
const REPEATED_ELEMENTS = ['trk', 'trkseg', 'trkpt'];

const decimal = z
  .string('is missing')
  .regex(/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i, 'must be a number with a decimal point')
  .transform(Number);

/** Receivers write a negative value, NaN or nothing for a quantity that they do not know. */
const measurement = z
  .preprocess((value) => (value === '' || value === 'NaN' ? undefined : value), decimal.optional())
  .transform((value) => (value !== undefined && value >= 0 ? value : null));

const pointSchema = z.object({
  lat: decimal.refine((lat) => Math.abs(lat) <= 90, 'must be from -90 to 90'),
  lon: decimal.refine((lon) => Math.abs(lon) <= 180, 'must be from -180 to 180'),
  time: z.iso
    .datetime({ offset: true, local: true, error: 'must be like 2027-01-11T09:41:00Z' })
    // GPX defines times as UTC, also when they have no zone.
    .transform((time) => Date.parse(/Z$|[+-]\d\d:\d\d$/.test(time) ? time : `${time}Z`)),
  accuracy: measurement,
  speed: measurement,
  bearing: measurement,
});

type XmlPoint = Record<string, unknown> & { extensions?: object };
type XmlDocument = { gpx?: { trk?: { trkseg?: { trkpt?: XmlPoint[] }[] }[] } };

function parsePoint(xmlPoint: XmlPoint, index: number): LocationFix {
  const fields: Record<string, unknown> = {
    bearing: xmlPoint.course,
    ...xmlPoint.extensions,
    ...xmlPoint,
  };
  const result = pointSchema.safeParse(fields);
  if (!result.success) {
    const { path, message } = result.error.issues[0]!;
    const name = String(path[0]);
    const problem = name in fields ? `${JSON.stringify(fields[name])} ${message}` : 'is missing';
    throw new Error(`track point ${index + 1}: ${name} ${problem}`);
  }
  const { lat, lon, time, accuracy, speed, bearing } = result.data;
  return {
    lat,
    lon,
    timestampMs: time,
    accuracyM: accuracy ?? DEFAULT_ACCURACY_M,
    speedMps: speed,
    courseDeg: bearing === null ? null : bearing % 360,
  };
}

/** Returns the points of every track and segment in `xml`, in order of time. */
export function parseGpx(xml: string): LocationFix[] {
  const validation = XMLValidator.validate(xml.trimStart());
  if (validation !== true) {
    throw new Error(`invalid XML at line ${validation.err.line}: ${validation.err.msg}`);
  }
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    parseTagValue: false,
    isArray: (name) => REPEATED_ELEMENTS.includes(name),
  });
  const fixes = ((parser.parse(xml) as XmlDocument).gpx?.trk ?? [])
    .flatMap((track) => track.trkseg ?? [])
    .flatMap((segment) => segment.trkpt ?? [])
    .map(parsePoint)
    .sort((first, second) => first.timestampMs - second.timestampMs);
  if (fixes.length === 0) throw new Error('no track points (gpx > trk > trkseg > trkpt)');
  if (fixes.at(-1)!.timestampMs - fixes[0]!.timestampMs > MAX_DURATION_MS) {
    throw new Error('the track spans more than 24 hours');
  }
  return fixes;
}
