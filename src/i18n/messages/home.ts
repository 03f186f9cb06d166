import { defineMessages } from '../define-messages';

export const home = defineMessages({
  tr: {
    dateline: 'Trabzon · {{weekday}}',
    status: {
      free: 'Trafik akıcı',
      partial: 'Ölçülen yollar akıcı',
      moderate: 'Yer yer yoğunluk',
      heavy: 'Trafik yoğun',
      unknown: 'Trafik bilgisi yok',
      stale: 'Canlı bilgi yok',
    },
    summary: {
      delay: '{{name}}: {{minutes}} dk gecikme',
      slow: '{{name}}: hafif yavaşlama',
      free: 'Ana yollarda önemli bir gecikme yok',
      partial_one: '{{count}} güzergâh için güncel veri yok',
      partial_other: '{{count}} güzergâh için güncel veri yok',
      unknown: 'Veri gelince burada görünecek',
      stale: 'Son bilinen trafik durumu aşağıda',
    },
    worstRoutes: 'En yoğun yollar',
    noReadings: {
      title: 'Henüz ölçüm yok',
      message: 'Ölçümler gelince en yoğun üç yol burada sıralanır.',
    },
  },
  en: {
    dateline: 'Trabzon · {{weekday}}',
    status: {
      free: 'Traffic is flowing',
      partial: 'No known delays',
      moderate: 'Slow in places',
      heavy: 'Traffic is heavy',
      unknown: 'No traffic data',
      stale: 'No live traffic data',
    },
    summary: {
      delay: '{{name}}: {{minutes}} min delay',
      slow: '{{name}}: slightly slow',
      free: 'No real delays on the main roads',
      partial_one: '{{count}} route has no current data',
      partial_other: '{{count}} routes have no current data',
      unknown: 'It will appear here when data arrives',
      stale: 'The last known times are below',
    },
    worstRoutes: 'Busiest roads',
    noReadings: {
      title: 'No readings yet',
      message: 'The three longest delays will be listed here.',
    },
  },
});
