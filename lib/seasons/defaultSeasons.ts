import type { Seasons } from '@/types/records';

import { EQUATORIAL_TIME_ZONES, SOUTHERN_TIME_ZONES } from './timeZones';

/** The seasons at the latitude of an IANA time zone. A name without a location, such as `UTC`, gives `northern`. */
export function getDefaultSeasons(timeZone: string): Seasons {
  if (EQUATORIAL_TIME_ZONES.has(timeZone)) return 'none';
  return SOUTHERN_TIME_ZONES.has(timeZone) ? 'southern' : 'northern';
}
