import { defineMessages } from '../define-messages';

export const incidents = defineMessages({
  tr: {
    type: { accident: 'Kaza', closure: 'Yol kapalı', works: 'Yol çalışması' },
    status: { confirmed: 'Doğrulandı', pending: 'Doğrulanmadı' },
    noneOnRoad: 'Bu yolda bildirilmiş kaza ya da çalışma yok',
    unavailable: 'Güncel kaza ve yol çalışması bilgisi yok',
  },
  en: {
    type: { accident: 'Accident', closure: 'Road closed', works: 'Roadworks' },
    status: { confirmed: 'Confirmed', pending: 'Unconfirmed' },
    noneOnRoad: 'No accidents or roadworks reported on this road',
    unavailable: 'No current accident or roadworks information',
  },
});
