/** One aircraft's daily visit: an arrival, then a departure with the next flight number. */
export interface Rotation {
  /** The scheduled arrival, in minutes since local midnight. */
  arrivalMinute: number;
  airline: keyof typeof AIRLINE_CALLSIGNS;
  number: number;
  city: string;
  /** Negative when the arrival is early. */
  delayMin: number;
  isCancelled?: boolean;
}

export const AIRLINE_CALLSIGNS = {
  TK: 'THY',
  PC: 'PGT',
  VF: 'TKJ',
  XQ: 'SXS',
  G9: 'ABY',
  KNE: 'KNE',
};

/** They repeat through the day, so that a flight is boarding at any time. */
const SHUTTLES: Omit<Rotation, 'delayMin'>[] = [
  { arrivalMinute: 5, airline: 'TK', number: 2820, city: 'İstanbul' },
  { arrivalMinute: 50, airline: 'PC', number: 2800, city: 'Sabiha Gökçen' },
  { arrivalMinute: 85, airline: 'VF', number: 4140, city: 'Ankara' },
];
const SHUTTLE_INTERVAL_MIN = 120;
/** One entry for each interval of the day. */
const SHUTTLE_DELAYS_MIN = [0, -6, 0, -8, 3, 0, -5, 4, -8, 0, -4, 2];

/** Spaced so that the announced part of the board always has a delay. */
const DELAYED_ROTATIONS: Rotation[] = [
  { arrivalMinute: 2 * 60 + 25, airline: 'XQ', number: 1460, city: 'Stuttgart', delayMin: 35 },
  { arrivalMinute: 5 * 60 + 40, airline: 'PC', number: 3170, city: 'Antalya', delayMin: 20 },
  { arrivalMinute: 8 * 60 + 30, airline: 'VF', number: 6022, city: 'Bursa', delayMin: 50 },
  { arrivalMinute: 11 * 60 + 10, airline: 'G9', number: 283, city: 'Şarika', delayMin: 30 },
  { arrivalMinute: 14 * 60, airline: 'KNE', number: 512, city: 'Riyad', delayMin: 40 },
  { arrivalMinute: 17 * 60 + 45, airline: 'PC', number: 2290, city: 'Çukurova', delayMin: 45 },
  { arrivalMinute: 21 * 60 + 10, airline: 'XQ', number: 1480, city: 'Düsseldorf', delayMin: 25 },
  { arrivalMinute: 23 * 60 + 10, airline: 'VF', number: 6130, city: 'Kocaeli', delayMin: 125 },
];

const CANCELLED_ROTATIONS: Omit<Rotation, 'delayMin'>[] = [
  { arrivalMinute: 9 * 60 + 45, airline: 'XQ', number: 9264, city: 'İzmir' },
  { arrivalMinute: 19 * 60 + 35, airline: 'XQ', number: 9266, city: 'İzmir' },
];

export const TIMETABLE: Rotation[] = [
  ...SHUTTLE_DELAYS_MIN.flatMap((delayMin, index) =>
    SHUTTLES.map((shuttle) => ({
      ...shuttle,
      arrivalMinute: shuttle.arrivalMinute + index * SHUTTLE_INTERVAL_MIN,
      number: shuttle.number + 2 * index,
      delayMin,
    })),
  ),
  ...DELAYED_ROTATIONS,
  ...CANCELLED_ROTATIONS.map((rotation) => ({ ...rotation, delayMin: 0, isCancelled: true })),
];
