import { defineMessages } from '../define-messages';

export const settings = defineMessages({
  tr: {
    more: {
      cameras: 'Şehirden canlı görüntüler',
      pharmacies: 'Tüm ilçelerin nöbet listesi',
      planner: 'Ana yollardan en hızlı güzergâh',
      alerts: 'Trafik bildirimleri, özetler, hatırlatıcılar',
      voice: 'Trafik durumunu sorun, dinleyin',
      premium: 'Reklamsız, tüm özellikler açık',
      premiumActive: 'Etkin',
    },
    appearance: {
      title: 'Görünüm ve dil',
      theme: 'Tema',
      themeHint: '“Sistem” telefonunuzun açık ya da koyu ayarına uyar.',
      dark: 'Koyu',
      light: 'Açık',
      system: 'Sistem',
      language: 'Dil',
      languageHint: 'Bildirimler ve sesli yanıtlar da bu dilde olur.',
      tr: 'Türkçe',
      en: 'English',
    },
    about: {
      title: 'Hakkında',
      appName: 'Yoroz',
      tagline: 'Adını Yoroz Burnu’ndan ve fenerinden alır.',
      version: 'Sürüm {{version}}',
      unofficialTitle: 'Resmî bir uygulama değildir',
      unofficialMessage:
        'Yoroz bağımsızdır; belediyeyle ya da başka bir kamu kurumuyla bağlantısı yoktur.',
      sourcesTitle: 'Veri kaynakları',
      sources: {
        cameras: {
          title: 'Kameralar',
          credit: 'Trabzon Büyükşehir Belediyesi’nin herkese açık canlı yayınları',
        },
        map: { title: 'Yollar ve kıyı çizgisi', credit: '© OpenStreetMap katkıcıları (ODbL)' },
        pharmacies: { title: 'Nöbetçi eczaneler', credit: 'Trabzon Eczacı Odası' },
        weather: { title: 'Hava durumu', credit: 'Open-Meteo.com (CC BY 4.0)' },
      },
      linkFailed: 'Bağlantı açılamadı.',
    },
    deleteData: {
      title: 'Verilerimi sil',
      subtitle: 'Sunucudaki ve bu telefondaki kayıtlar',
      confirmTitle: 'Verileriniz silinsin mi?',
      confirmMessage:
        'Takip ettiğiniz yollar, hatırlatıcılar, favoriler ve bu cihazın sunucudaki kaydı silinir. Aboneliğiniz etkilenmez.',
      confirm: 'Sil',
      done: 'Verileriniz silindi.',
      failed: 'Sunucuya ulaşılamadı, hiçbir şey silinmedi. Tekrar deneyin.',
    },
  },
  en: {
    more: {
      cameras: 'Live views of the city',
      pharmacies: 'On duty today in every district',
      planner: 'The fastest way by the main roads',
      alerts: 'Road alerts, summaries and reminders',
      voice: 'Hear the traffic while you drive',
      premium: 'No ads, every feature unlocked',
      premiumActive: 'Active',
    },
    appearance: {
      title: 'Appearance and language',
      theme: 'Theme',
      themeHint: '“System” follows your phone’s light or dark setting.',
      dark: 'Dark',
      light: 'Light',
      system: 'System',
      language: 'Language',
      languageHint: 'Notifications and spoken answers use this language too.',
      tr: 'Türkçe',
      en: 'English',
    },
    about: {
      title: 'About',
      appName: 'Yoroz',
      tagline: 'Named after Cape Yoroz and its lighthouse.',
      version: 'Version {{version}}',
      unofficialTitle: 'This is not an official app',
      unofficialMessage:
        'Yoroz is independent, with no link to the municipality or any other public body.',
      sourcesTitle: 'Data sources',
      sources: {
        cameras: {
          title: 'Cameras',
          credit: 'Trabzon Metropolitan Municipality’s public live streams',
        },
        map: { title: 'Roads and coastline', credit: '© OpenStreetMap contributors (ODbL)' },
        pharmacies: { title: 'Duty pharmacies', credit: 'Trabzon Chamber of Pharmacists' },
        weather: { title: 'Weather', credit: 'Open-Meteo.com (CC BY 4.0)' },
      },
      linkFailed: 'Couldn’t open the link.',
    },
    deleteData: {
      title: 'Delete my data',
      subtitle: 'What is stored on the server and on this phone',
      confirmTitle: 'Delete your data?',
      confirmMessage:
        'Your followed roads, reminders, favourites and this device’s record on the server will be deleted. Your subscription is not affected.',
      confirm: 'Delete',
      done: 'Your data has been deleted.',
      failed: 'Couldn’t reach the server, so nothing was deleted. Try again.',
    },
  },
});
