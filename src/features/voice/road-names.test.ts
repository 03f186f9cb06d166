import { buildRoute } from '@test/builders/route';

import { findSpokenRoadId } from './road-names';

const NAMES_BY_ROAD_ID = {
  coastal: 'Sahil Yolu',
  degirmendere: 'Değirmendere',
  airport: 'Havalimanı Yolu',
  akyazi: 'Akyazı',
  tanjant: 'Tanjant',
  kanuni: 'Kanuni Bulvarı',
  akcaabat: 'Akçaabat Yolu',
  yomra: 'Yomra Yolu',
  macka: 'Maçka Yolu',
};
const ROADS = Object.entries(NAMES_BY_ROAD_ID);
const ROUTES = ROADS.map(([roadId, name]) => buildRoute({ roadId, name }));

it.each(ROADS)('finds %s by its full name', (roadId, name) => {
  expect(findSpokenRoadId(name, ROUTES)).toBe(roadId);
});

it.each([
  ['sahil', 'coastal'],
  ['SAHİL', 'coastal'],
  ['sahilde trafik nasıl', 'coastal'],
  ['Karadeniz Sahil Yolu’nda', 'coastal'],
  ['the coast road', 'coastal'],
  ['degirmendere', 'degirmendere'],
  ['Değirmen dereden', 'degirmendere'],
  ['TANJANT', 'tanjant'],
  ["Tanjant'ta", 'tanjant'],
  ['Yavuz Selim Bulvarı', 'tanjant'],
  ['tangent', 'tanjant'],
  ['havaalanı', 'airport'],
  ['hava limanına', 'airport'],
  ['to the airport', 'airport'],
  ['AKYAZI', 'akyazi'],
  ['Akçabat’a', 'akcaabat'],
  ['Yomra tarafı', 'yomra'],
  ['Gümüşhane yolu', 'macka'],
])('matches "%s" to %s', (spokenName, expectedRoadId) => {
  expect(findSpokenRoadId(spokenName, ROUTES)).toBe(expectedRoadId);
});

it.each([
  ['Tanjant Değirmendere yönü', 'tanjant'],
  ['Akçaabat yönünde sahil yolu', 'coastal'],
  ['towards the airport on Değirmendere', 'degirmendere'],
])('does not take the direction in "%s" for the road', (spokenName, expectedRoadId) => {
  expect(findSpokenRoadId(spokenName, ROUTES)).toBe(expectedRoadId);
});

it.each(['', '?!', 'yolu', 'bulvarı', 'road', 'Uzun Sokak'])(
  'matches no road to "%s"',
  (spokenName) => {
    expect(findSpokenRoadId(spokenName, ROUTES)).toBeUndefined();
  },
);
