import { defineMessages } from '../define-messages';

export const home = defineMessages({
  tr: {
    dateline: 'Trabzon · {{weekday}}',
    status: {
      free: 'Trafik akıcı',
      moderate: 'Yer yer yoğunluk',
      heavy: 'Trafik yoğun',
      unknown: 'Trafik bilgisi yok',
      stale: 'Trafik güncel değil',
    },
    summary: {
      delay: '{{name}}: {{minutes}} dk gecikme',
      free: 'Ana yollarda önemli bir gecikme yok',
      unknown: 'Veri gelince burada görünecek',
      stale: 'Son bilinen süreler aşağıda',
    },
    worstRoutes: 'En yoğun yollar',
  },
  en: {
    dateline: 'Trabzon · {{weekday}}',
    status: {
      free: 'Traffic is flowing',
      moderate: 'Slow in places',
      heavy: 'Traffic is heavy',
      unknown: 'No traffic data',
      stale: 'Traffic is out of date',
    },
    summary: {
      delay: '{{name}}: {{minutes}} min delay',
      free: 'No real delays on the main roads',
      unknown: 'It will appear here when data arrives',
      stale: 'The last known times are below',
    },
    worstRoutes: 'Busiest roads',
  },
});
