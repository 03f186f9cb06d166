import { createHash } from 'node:crypto';

import { Router } from 'express';

import { MINUTE_MS } from '@/lib/time';

import {
  APPROACH_PATH,
  CLIMB_PATH,
  interpolatePath,
  OVERFLIGHT_INTERVAL_MIN,
  OVERFLIGHTS,
  type Waypoint,
} from './aircraft-paths';
import { listMovements } from './flights';
import { AIRLINE_CALLSIGNS } from './flights-timetable';

interface Track {
  callsign: string;
  path: Waypoint[];
  /** The current time on the scale of `path`. */
  minute: number;
}

/** The board's flights, so that an aircraft lands when its row changes to `landed`. */
function listBoardTracks(now: number): Track[] {
  return listMovements(now)
    .filter(({ isCancelled }) => !isCancelled)
    .map(({ airline, number, direction, actual }) => ({
      callsign: `${AIRLINE_CALLSIGNS[airline]}${number}`,
      path: direction === 'arr' ? APPROACH_PATH : CLIMB_PATH,
      minute: (now - actual) / MINUTE_MS,
    }));
}

function listOverflightTracks(now: number): Track[] {
  const spacingMin = OVERFLIGHT_INTERVAL_MIN / OVERFLIGHTS.length;
  return OVERFLIGHTS.map((overflight, index) => ({
    ...overflight,
    minute: (now / MINUTE_MS + index * spacingMin) % OVERFLIGHT_INTERVAL_MIN,
  }));
}

function buildItem({ callsign, path, minute }: Track, now: number) {
  const state = interpolatePath(path, minute);
  const icao24 = createHash('sha256').update(callsign).digest('hex').slice(0, 6);
  return state && { icao24, callsign, ...state, seenAt: new Date(now) };
}

export function createAircraftRouter(): Router {
  return Router().get('/feeds/aircraft', (_request, response) => {
    const now = Date.now();
    const tracks = [...listBoardTracks(now), ...listOverflightTracks(now)];
    response.json(tracks.map((track) => buildItem(track, now)).filter(Boolean));
  });
}
