import { i18n } from '@/i18n';
import { buildOppositeRoute, buildRoute, buildRouteWithoutReading } from '@test/builders/route';
import { getTimestampMinutesAgo, START_TIME } from '@test/clock';

import { buildRouteAnswer, buildTrafficAnswer } from './answers';

const { t } = i18n;

function buildSnapshot(routes, { isRefreshed = true } = {}) {
  return { routes, isRefreshed, takenAt: START_TIME };
}

describe('buildTrafficAnswer', () => {
  it('calls no road busy when none has a delay', () => {
    const { sentences } = buildTrafficAnswer(buildSnapshot([buildOppositeRoute()]), t);

    expect(sentences[0]).toBe('Ölçüm alınan yollarda şu an gecikme yok.');
  });

  it('omits a route without a reading', () => {
    const snapshot = buildSnapshot([buildOppositeRoute(), buildRouteWithoutReading()]);

    expect(buildTrafficAnswer(snapshot, t).routes).toEqual([buildOppositeRoute()]);
  });

  it.each([
    [24, '24 dakika'],
    [150, '2 saat'],
    [3 * 24 * 60, '3 gün'],
  ])('starts with the age of readings that are %i minutes old', (ageMin, expectedAge) => {
    const snapshot = buildSnapshot([buildRoute({ updatedAt: getTimestampMinutesAgo(ageMin) })]);

    expect(buildTrafficAnswer(snapshot, t).sentences).toEqual([
      `Güncel bilgi alamadım. ${expectedAge} önceki durum şöyle.`,
      'Sahil Yolu, Akçaabat yönü, 18 dakika, 8 dakika gecikme.',
    ]);
  });

  it('treats a recent cached reading as stale after a failed request', () => {
    const snapshot = buildSnapshot([buildRoute()], { isRefreshed: false });

    expect(buildTrafficAnswer(snapshot, t).sentences[0]).toContain('1 dakika önceki durum');
  });

  it('says that there is no data when no route has a reading', () => {
    const { sentences } = buildTrafficAnswer(buildSnapshot([buildRouteWithoutReading()]), t);

    expect(sentences).toEqual(['Şu an trafik bilgisi yok. Biraz sonra yeniden sorun.']);
  });
});

describe('buildRouteAnswer', () => {
  it('gives the age of the one direction that is stale', () => {
    const staleRoute = buildOppositeRoute({ updatedAt: getTimestampMinutesAgo(40) });

    const { sentences } = buildRouteAnswer('sahil', buildSnapshot([buildRoute(), staleRoute]), t);

    expect(sentences).toEqual([
      'Sahil Yolu, Akçaabat yönü, 18 dakika, 8 dakika gecikme.',
      'Sahil Yolu, Rize yönü, 10 dakika, gecikme yok. Bu ölçüm 40 dakika önce yapıldı.',
    ]);
  });

  it('names the road that has no reading', () => {
    const { sentences } = buildRouteAnswer('sahil', buildSnapshot([buildRouteWithoutReading()]), t);

    expect(sentences).toEqual(['Sahil Yolu için şu an trafik bilgisi yok.']);
  });

  it('does not call a name unknown when the list has never loaded', () => {
    const { sentences } = buildRouteAnswer('sahil', buildSnapshot([], { isRefreshed: false }), t);

    expect(sentences[0]).toContain('Trafik bilgisini alamadım');
  });
});
