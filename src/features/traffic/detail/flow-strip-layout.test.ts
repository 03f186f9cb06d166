import { buildRoute } from '@test/builders/route';

import { layOutJunctionLabels } from './flow-strip-layout';

function getLabelNames(stripWidth) {
  return layOutJunctionLabels(buildRoute(), stripWidth, 7).map((label) => label.name);
}

it('names a middle junction that fits', () => {
  expect(getLabelNames(320)).toContain('Moloz');
});

it('keeps only the end junctions when names would overlap', () => {
  expect(getLabelNames(110)).toEqual(['KTÜ', 'Beşirli']);
});
