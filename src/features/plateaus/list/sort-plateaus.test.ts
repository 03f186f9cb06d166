import { buildNamedPlateau, buildPlateauWithoutReading } from '@test/builders/plateau';

import { sortPlateaus } from './sort-plateaus';

function sortNames(plateaus, order) {
  return sortPlateaus(plateaus, order).map((plateau) => plateau.name);
}

it('sorts one severe warning before several milder ones', () => {
  const plateaus = [
    buildNamedPlateau('Erikbeli', { warnings: [] }),
    buildNamedPlateau('Karester', { warnings: ['icing'] }),
    buildNamedPlateau('Uzungöl', { warnings: ['icing', 'fog', 'snow_tomorrow'] }),
    buildNamedPlateau('Zigana', { warnings: ['snow_chains'] }),
  ];

  expect(sortNames(plateaus, 'warning')).toEqual(['Zigana', 'Uzungöl', 'Karester', 'Erikbeli']);
});

it.each(['warning', 'temperature'])('sorts a plateau without a reading last by %s', (order) => {
  const plateaus = [
    buildPlateauWithoutReading({ name: 'Erikbeli' }),
    buildNamedPlateau('Yente', { tempC: 12, warnings: [] }),
  ];

  expect(sortNames(plateaus, order)).toEqual(['Yente', 'Erikbeli']);
});

it('breaks ties in Turkish alphabetical order', () => {
  const plateaus = ['Taşköprü', 'Şolma', 'Sultanmurat', 'Çakırgöl'].map((name) =>
    buildNamedPlateau(name),
  );

  expect(sortNames(plateaus, 'altitude')).toEqual(['Çakırgöl', 'Sultanmurat', 'Şolma', 'Taşköprü']);
});
