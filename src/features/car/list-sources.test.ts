import { HOUR_MS } from '@/lib/time';
import { buildIncident } from '@test/builders/incident';
import { buildList } from '@test/builders/list';
import { START_TIME } from '@test/clock';
import { installFakeServer } from '@test/fakes/server';
import { createFakeServices } from '@test/render-app';

import { createTrafficSource } from './list-sources';

it('drops cached incidents two hours after they were fetched', async () => {
  installFakeServer({ 'GET /incidents': buildList([buildIncident()]) });
  const source = createTrafficSource(createFakeServices().backend);

  await source.fetchLatest();

  expect(source.getSnapshot(START_TIME + 2 * HOUR_MS).incidents.list.items).toHaveLength(1);
  expect(source.getSnapshot(START_TIME + 2 * HOUR_MS + 1).incidents.list).toBeUndefined();
});
