import { defineMessages } from '../define-messages';

export const incidents = defineMessages({
  tr: {
    type: { accident: 'Kaza', closure: 'Yol kapalı', works: 'Yol çalışması' },
    status: { confirmed: 'Doğrulandı', pending: 'Doğrulanmadı' },
    noneOnRoad: 'Bu yolda bildirilmiş kaza, kapanma ya da çalışma yok',
    unavailable: 'Güncel kaza ve yol çalışması bilgisi yok',
    reportCount_one: '{{count}} kişi bildirdi',
    reportCount_other: '{{count}} kişi bildirdi',
    report: {
      action: 'Kaza bildir',
      locationDenied: 'Konum izni gerekli',
      noPreciseLocation: 'Tam konumunuz bulunamadı. Konum ve “Tam konum” ayarları açık mı?',
      confirmTitle: 'Burada kaza mı var?',
      confirmMessage: 'Bulunduğunuz nokta diğer sürücülere kaza yeri olarak gösterilecek.',
      map: 'Bildirilecek konum',
      emergencyTitle: 'Yaralı varsa 112’yi arayın',
      emergencyMessage: 'Bu bildirim ekiplere iletilmez.',
      send: 'Evet, bildir',
      done: 'Tamam',
    },
    outcome: {
      sent: {
        title: 'Bildiriminiz alındı',
        pending: 'Teşekkürler. Başka sürücüler de bildirince kaza doğrulanacak.',
        confirmed: 'Teşekkürler. Kaza doğrulandı, diğer sürücüler haritada görüyor.',
      },
      'rate-limited': {
        title: 'Az önce kaza bildirdiniz',
        message_one: '{{count}} dakika sonra yeniden bildirebilirsiniz.',
        message_other: '{{count}} dakika sonra yeniden bildirebilirsiniz.',
      },
      'outside-province': {
        title: 'Trabzon dışındasınız',
        message: 'Yalnızca Trabzon il sınırları içindeki kazalar bildirilebilir.',
      },
      offline: {
        title: 'İnternet bağlantısı yok',
        message: 'Bildiriminiz gönderilemedi. Bağlantı gelince tekrar deneyin.',
      },
      failed: {
        title: 'Bildirim gönderilemedi',
        message: 'Sunucuya şu an ulaşılamıyor. Biraz sonra tekrar deneyin.',
      },
    },
  },
  en: {
    type: { accident: 'Accident', closure: 'Road closed', works: 'Roadworks' },
    status: { confirmed: 'Confirmed', pending: 'Unconfirmed' },
    noneOnRoad: 'No accidents, closures or roadworks reported on this road',
    unavailable: 'No current accident or roadworks information',
    reportCount_one: '{{count}} report',
    reportCount_other: '{{count}} reports',
    report: {
      action: 'Report accident',
      locationDenied: 'Needs location',
      noPreciseLocation:
        'Couldn’t find your exact location. Are location and “Precise location” on?',
      confirmTitle: 'Is there an accident here?',
      confirmMessage: 'Other drivers will see an accident at your current position.',
      map: 'Position to report',
      emergencyTitle: 'Call 112 if anyone is hurt',
      emergencyMessage: 'Emergency services don’t get this report.',
      send: 'Yes, report it',
      done: 'OK',
    },
    outcome: {
      sent: {
        title: 'Report received',
        pending: 'Thank you. The accident will be confirmed when other drivers report it too.',
        confirmed: 'Thank you. The accident is confirmed, and other drivers can see it on the map.',
      },
      'rate-limited': {
        title: 'You’ve just sent a report',
        message_one: 'You can report again in {{count}} minute.',
        message_other: 'You can report again in {{count}} minutes.',
      },
      'outside-province': {
        title: 'You’re outside Trabzon',
        message: 'Only accidents in Trabzon province can be reported.',
      },
      offline: {
        title: 'No internet connection',
        message: 'Your report wasn’t sent. Try again when you’re back online.',
      },
      failed: {
        title: 'Couldn’t send the report',
        message: 'The server can’t be reached right now. Try again in a moment.',
      },
    },
  },
});
