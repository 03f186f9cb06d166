import { defineMessages } from '../define-messages';

export const privacy = defineMessages({
  tr: {
    title: 'Gizlilik',
    sections: {
      account: {
        heading: 'Üyelik yok',
        body: 'Adınızı, e-postanızı ya da telefon numaranızı istemeyiz. Sunucu telefonunuzu rastgele bir kimlikle tanır; işletim sistemini ve son bağlantı zamanını saklar. IP adresiniz aşırı istekleri sınırlamak için kullanılır.',
      },
      location: {
        heading: 'Konum',
        body: 'Eczanelere uzaklık telefonunuzda hesaplanır. Konumunuz sunucuya yalnızca rota planladığınızda ya da kaza bildirdiğinizde gider ve sunucu günlüklerine yazılmaz. Bildirdiğiniz kazanın yeri saklanır ve kimin bildirdiği belirtilmeden haritada gösterilir.',
      },
      alerts: {
        heading: 'Bildirimler',
        body: 'Bildirim gönderebilmek için takip ettiğiniz yollar ve yaylalar, bildirim ayarlarınız, diliniz, Premium durumunuz ve telefonunuzun bildirim anahtarı sunucuda saklanır. Bildirimler Apple ya da Google üzerinden iletilir.',
      },
      cameras: {
        heading: 'Kameralar ve harita',
        body: 'En çok izlenenleri belirlemek için son 7 günün izlenmeleri sayılır. Favorileriniz telefonunuzda kalır. Yayınlar belediyeden, harita Apple ya da Google’dan doğrudan yüklenir; bu kaynaklar IP adresinizi görür.',
      },
      payment: {
        heading: 'Ödeme ve reklam',
        body: 'Ödemeyi mağaza alır; kart bilgileriniz Yoroz’a ulaşmaz. Uygulamada reklam ağı ya da kullanım analizi aracı yoktur. Gördüğünüz tek reklam Yoroz Premium’un tanıtımıdır.',
      },
      deletion: {
        heading: 'Verilerinizi silme',
        body: 'Hakkında ekranındaki “Verilerimi sil”, sunucuda bu telefonla ilgili saklanan her şeyi siler. Aboneliğiniz bundan etkilenmez.',
      },
    },
  },
  en: {
    title: 'Privacy',
    sections: {
      account: {
        heading: 'No account',
        body: 'We don’t ask for your name, email or phone number. The server knows your phone by a random identifier, and stores its operating system and when it last connected. Your IP address is used to limit excessive requests.',
      },
      location: {
        heading: 'Location',
        body: 'Distances to pharmacies are worked out on your phone. Your location reaches the server only when you plan a route or report an accident, and is never written to its logs. The place of an accident you report is stored, and shown on the map without saying who reported it.',
      },
      alerts: {
        heading: 'Notifications',
        body: 'To send notifications, the server stores the roads and plateaus you follow, your notification settings, your language, your Premium status and your phone’s notification token. Apple or Google delivers them.',
      },
      cameras: {
        heading: 'Cameras and the map',
        body: 'Views from the last 7 days are counted to find the most-watched cameras. Your favourites stay on your phone. Streams load directly from the municipality and the map from Apple or Google, so they see your IP address.',
      },
      payment: {
        heading: 'Payment and ads',
        body: 'The store takes the payment, so your card details never reach Yoroz. The app contains no ad network or analytics tool. The only ad you see is for Yoroz Premium.',
      },
      deletion: {
        heading: 'Deleting your data',
        body: '“Delete my data” on the About screen deletes everything the server stores about this phone. Your subscription is not affected.',
      },
    },
  },
});
