import { defineMessages } from '../define-messages';

export const pharmacies = defineMessages({
  tr: {
    title: 'Nöbetçi eczaneler',
    byDistrict: 'İlçelere göre',
    count_one: '{{count}} eczane',
    count_other: '{{count}} eczane',
    current: { period: 'Sabah 08:00’e kadar', label: 'Bugünün listesi' },
    outdated: {
      period: '{{date}} nöbeti',
      label: 'Eski liste',
      title: 'Bugünün listesi henüz alınamadı',
      message: 'Bu liste {{date}} nöbetine ait. Eczane kapalı olabilir; gitmeden önce arayın.',
    },
    empty: {
      title: 'Nöbet listesi henüz gelmedi',
      message: 'Güncel liste her eczanenin camında asılıdır. Acil durumda 112’yi arayın.',
    },
    duty: { endsEarly: 'Nöbet bitişi: {{time}}', ended: 'Nöbeti bitti ({{time}})' },
    call: {
      label: 'Ara',
      noNumber: 'Telefon numarası yok',
      failed: 'Arama başlatılamadı. Numara: {{phone}}',
    },
    directions: {
      label: 'Yol tarifi',
      noPosition: 'Harita konumu yok, yol tarifi adrese göre verilir',
      failed: 'Harita uygulaması açılamadı.',
    },
    location: {
      benefit: 'Konumunuzu paylaşın, size en yakın nöbetçi eczaneyi gösterelim.',
      request: 'Konumumu kullan',
      locating: 'Konumunuz alınıyor…',
      denied: {
        title: 'Konum izni kapalı',
        message: 'En yakın eczaneyi görmek için ayarlardan izin verin.',
      },
      unavailable: {
        title: 'Konumunuz bulunamadı',
        message: 'Telefonun konumu açık mı? Tekrar denemek için dokunun.',
      },
    },
    home: {
      title: 'En yakın nöbetçi eczane',
      noNearest: 'En yakın açık eczane belirlenemedi. Tüm listeye göz atın.',
      tile: 'Eczane',
    },
  },
  en: {
    title: 'Duty pharmacies',
    byDistrict: 'By district',
    count_one: '{{count}} pharmacy',
    count_other: '{{count}} pharmacies',
    current: { period: 'Until 08:00', label: 'Today’s list' },
    outdated: {
      period: 'For {{date}}',
      label: 'Old list',
      title: 'Today’s list isn’t available yet',
      message: 'This list is for {{date}}. The pharmacy may be closed, so call before you go.',
    },
    empty: {
      title: 'The duty list hasn’t arrived yet',
      message: 'Every pharmacy posts the list in its window. In an emergency, call 112.',
    },
    duty: { endsEarly: 'Duty ends at {{time}}', ended: 'Duty ended at {{time}}' },
    call: {
      label: 'Call',
      noNumber: 'No phone number',
      failed: 'Couldn’t start the call. The number is {{phone}}.',
    },
    directions: {
      label: 'Directions',
      noPosition: 'No map position, so directions use the address',
      failed: 'Couldn’t open the maps app.',
    },
    location: {
      benefit: 'Share your location to see the duty pharmacy nearest to you.',
      request: 'Use my location',
      locating: 'Finding your location…',
      denied: {
        title: 'Location access is off',
        message: 'Allow it in settings to see the nearest pharmacy.',
      },
      unavailable: {
        title: 'Couldn’t find your location',
        message: 'Is the phone’s location on? Tap to try again.',
      },
    },
    home: {
      title: 'Nearest duty pharmacy',
      noNearest: 'Couldn’t tell which open pharmacy is nearest. See the full list.',
      tile: 'Pharmacy',
    },
  },
});
