import { getTimestampMinutesAgo } from '../clock';

/** Zigana: −4 °C and snowing, measured six minutes ago. */
export function buildPlateau(overrides = {}) {
  return {
    id: 'zigana',
    name: 'Zigana',
    altitudeM: 2050,
    lat: 40.64133,
    lng: 39.40367,
    tempC: -4.2,
    windKmh: 24.1,
    condition: 'snow',
    snowCm: 42,
    warnings: ['snow_chains'],
    forecast: [
      { date: '2027-01-08', minC: -7, maxC: -2, condition: 'snow' },
      { date: '2027-01-09', minC: -9, maxC: -3, condition: 'cloudy' },
      { date: '2027-01-10', minC: -8, maxC: 0, condition: 'partly_cloudy' },
      { date: '2027-01-11', minC: -5, maxC: 3, condition: 'clear' },
    ],
    updatedAt: getTimestampMinutesAgo(6),
    ...overrides,
  };
}

export function buildNamedPlateau(name, overrides = {}) {
  return buildPlateau({ id: name.toLowerCase(), name, ...overrides });
}

export function buildPlateauWithoutReading(overrides = {}) {
  return buildPlateau({
    tempC: null,
    windKmh: null,
    condition: null,
    snowCm: null,
    warnings: [],
    forecast: [],
    updatedAt: null,
    ...overrides,
  });
}

/** The list's time is that of its first item. The centre is at 9 °C. */
export function buildPlateauList(items = [buildPlateau()], overrides = {}) {
  return {
    items,
    updatedAt: items[0].updatedAt,
    cityTempC: 9.4,
    cityCondition: 'partly_cloudy',
    cityUpdatedAt: getTimestampMinutesAgo(6),
    ...overrides,
  };
}
