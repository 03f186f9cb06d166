import { defineMessages } from '../define-messages';
import { privacy } from './privacy';
import { terms } from './terms';

export const premium = defineMessages({
  tr: {
    badge: 'Premium',
    title: 'Yoroz Premium',
    tagline: 'Yola çıkmadan önce her şeyi bilin.',
    benefits: {
      'no-ads': 'Reklamsız kullanım',
      chart: 'Gün içi yoğunluk grafiği',
      routes: 'Sınırsız yol takibi',
      reminders: 'Yola çıkış hatırlatıcısı',
      summaries: 'Sabah ve akşam özeti',
      plateaus: '4 günlük tahmin, kar kalınlığı ve bildirimi',
      cameras: 'Aynı anda 4 kamera',
    },
    offer: {
      period: 'Aylık',
      cancelAnytime: 'İstediğiniz zaman iptal edin',
      renewal: 'İptal etmediğiniz sürece her ay otomatik yenilenir.',
      failed: { title: 'Fiyat alınamadı', message: 'Mağazaya şu an ulaşılamıyor.' },
      unavailable: {
        title: 'Satın alma yapılamıyor',
        message: 'Premium şu an bu cihazdan satın alınamıyor.',
      },
    },
    actions: {
      buy: 'Premium’a geç',
      restore: 'Satın alımı geri yükle',
      manage: 'Aboneliği yönet',
      continue: 'Devam et',
    },
    active: {
      title: 'Premium aboneliğiniz etkin',
      message: 'Tüm özellikler açık.',
      periodEnd: 'Dönem sonu: {{date}}',
    },
    notices: {
      purchased: {
        title: 'Premium’a hoş geldiniz',
        message: 'Tüm özellikler açıldı. Teşekkür ederiz.',
      },
      restored: { title: 'Aboneliğiniz geri yüklendi', message: 'Tüm özellikler yeniden açık.' },
      pending: {
        title: 'Ödeme onay bekliyor',
        message: 'Onaylanınca Premium kendiliğinden açılır.',
      },
      cancelled: { title: 'Satın almaktan vazgeçtiniz', message: 'Sizden ücret alınmadı.' },
      refused: {
        title: 'Satın alma tamamlanamadı',
        message: 'Mağazadaki ödeme yönteminizi kontrol edin.',
      },
      nothingToRestore: {
        title: 'Etkin abonelik bulunamadı',
        message: 'Abone olduğunuz mağaza hesabıyla deneyin.',
      },
      unreachable: {
        title: 'Mağazaya ulaşılamadı',
        message: 'Bağlantınızı kontrol edip tekrar deneyin.',
      },
      manageFailed: {
        title: 'Abonelik sayfası açılamadı',
        message: 'Mağaza uygulamasında Abonelikler’i açın.',
      },
    },
    ad: { label: 'Reklam', message: 'Reklamsız kullanın,\ntüm yolları takip edin.' },
    lockedChart: {
      message: 'Bu yol bugün hangi saatlerde yoğundu?',
      action: 'Grafiği Premium ile aç',
    },
    terms: terms.tr,
    privacy: privacy.tr,
  },
  en: {
    badge: 'Premium',
    title: 'Yoroz Premium',
    tagline: 'Know everything before you set off.',
    benefits: {
      'no-ads': 'No ads',
      chart: 'Congestion chart for the day',
      routes: 'Follow unlimited roads',
      reminders: 'Departure reminder',
      summaries: 'Morning and evening summary',
      plateaus: '4-day forecast, snow depth, snow alerts',
      cameras: '4 cameras at once',
    },
    offer: {
      period: 'Monthly',
      cancelAnytime: 'Cancel at any time',
      renewal: 'Renews automatically every month until you cancel.',
      failed: { title: 'Couldn’t get the price', message: 'The store can’t be reached right now.' },
      unavailable: {
        title: 'Purchases are unavailable',
        message: 'Premium can’t be bought on this device right now.',
      },
    },
    actions: {
      buy: 'Get Premium',
      restore: 'Restore purchase',
      manage: 'Manage subscription',
      continue: 'Continue',
    },
    active: {
      title: 'You have Premium',
      message: 'Every feature is unlocked.',
      periodEnd: 'This period ends on {{date}}',
    },
    notices: {
      purchased: { title: 'Welcome to Premium', message: 'Every feature is unlocked. Thank you.' },
      restored: { title: 'Subscription restored', message: 'Every feature is unlocked again.' },
      pending: {
        title: 'Payment awaiting approval',
        message: 'Premium starts by itself once it’s approved.',
      },
      cancelled: { title: 'Purchase cancelled', message: 'You haven’t been charged.' },
      refused: {
        title: 'The purchase didn’t go through',
        message: 'Check your payment method in the store.',
      },
      nothingToRestore: {
        title: 'No active subscription found',
        message: 'Try the store account you subscribed with.',
      },
      unreachable: {
        title: 'Couldn’t reach the store',
        message: 'Check your connection and try again.',
      },
      manageFailed: {
        title: 'Couldn’t open your subscriptions',
        message: 'Open Subscriptions in the store’s app.',
      },
    },
    ad: { label: 'Ad', message: 'Go ad-free and follow\nevery road you use.' },
    lockedChart: { message: 'When was this road busy today?', action: 'Unlock with Premium' },
    terms: terms.en,
    privacy: privacy.en,
  },
});
