import { defineMessages } from '../define-messages';

export const terms = defineMessages({
  tr: {
    title: 'Kullanım koşulları',
    sections: {
      service: {
        heading: 'Yoroz',
        body: 'Yoroz bağımsız bir uygulamadır; belediyenin ya da başka bir kurumun resmî uygulaması değildir. Temel özellikler ücretsizdir; nöbetçi eczane listesi için hiçbir zaman ücret alınmaz.',
      },
      subscription: {
        heading: 'Abonelik ve ödeme',
        body: 'Yoroz Premium aylık bir aboneliktir. Satın alırken gördüğünüz ücret mağaza hesabınızdan tahsil edilir. Dönem bitmeden en az 24 saat önce iptal etmezseniz abonelik bir ay daha yenilenir.',
      },
      cancellation: {
        heading: 'İptal ve iade',
        body: '“Aboneliği yönet” ile istediğiniz zaman iptal edebilirsiniz; Premium, ödediğiniz dönemin sonuna kadar sürer. Uygulamayı silmek aboneliği bitirmez. İadeler mağazanın kurallarına göre yapılır.',
      },
      expiry: {
        heading: 'Abonelik bitince',
        body: 'Takip ettiğiniz ilk iki yol etkin kalır, diğerleri silinmeden duraklatılır. Özetler, hatırlatıcılar ve kar bildirimleri durur. Mağazaya ulaşılamadığında Premium, son doğrulamadan sonra 7 gün daha açık kalır.',
      },
      accuracy: {
        heading: 'Bilgilerin doğruluğu',
        body: 'Trafik, uçuş, eczane, hava ve kamera bilgileri başka kaynaklardan gelir; gecikebilir ya da hatalı olabilir. Yayla uyarıları hava tahminine dayanır, yolun açık olduğunu göstermez. Eczaneye gitmeden önce arayın.',
      },
      driving: {
        heading: 'Yolda',
        body: 'Araç kullanırken telefonla ilgilenmeyin. Yalnızca gördüğünüz kazaları bildirin. Bildiriminiz acil yardım ekiplerine iletilmez; acil durumda 112’yi arayın.',
      },
    },
  },
  en: {
    title: 'Terms of use',
    sections: {
      service: {
        heading: 'Yoroz',
        body: 'Yoroz is independent, and is not an official app of the municipality or any other body. Its core features are free, and the duty pharmacy list always will be.',
      },
      subscription: {
        heading: 'Subscription and payment',
        body: 'Yoroz Premium is a monthly subscription. The price shown when you buy is charged to your store account. It renews for another month unless you cancel at least 24 hours before the period ends.',
      },
      cancellation: {
        heading: 'Cancelling and refunds',
        body: 'You can cancel at any time with “Manage subscription”, and keep Premium until the end of the period you paid for. Deleting the app doesn’t end the subscription. Refunds follow the store’s rules.',
      },
      expiry: {
        heading: 'When it ends',
        body: 'The first two roads you followed stay active, and the others are paused, not deleted. Summaries, reminders and snow alerts stop. If the store can’t be reached, Premium stays on for 7 days after the last check.',
      },
      accuracy: {
        heading: 'Accuracy',
        body: 'Traffic, flight, pharmacy, weather and camera information comes from other sources, and can be late or wrong. Plateau warnings come from a weather forecast and never mean that a road is open. Call a pharmacy before you go.',
      },
      driving: {
        heading: 'On the road',
        body: 'Don’t handle your phone while driving. Report only accidents that you have seen. A report doesn’t reach the emergency services: in an emergency, call 112.',
      },
    },
  },
});
