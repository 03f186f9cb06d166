import { defineMessages } from '../define-messages';

export const voice = defineMessages({
  tr: {
    title: 'Sesli komutlar',
    trafficTitle: 'Trafik durumu',
    routeTitle: 'Yol süresi',
    roadPicker: 'Bir yol seçin',
    quotation: '“{{text}}”',
    commands: {
      traffic: { phrase: 'Yoroz trafik nasıl', description: 'En yoğun üç yolu süreleriyle söyler' },
      route: { phrase: 'Yoroz yol süresi', description: 'Seçtiğiniz yolun iki yönünü söyler' },
      cameras: { phrase: 'Yoroz kameraları aç', description: 'Şehir kameralarını açar' },
      planner: { phrase: 'Yoroz rota planla', description: 'Rota planlayıcıyı açar' },
    },
    actions: { try: 'Dene', stop: 'Durdur', askAgain: 'Yeniden sor' },
    help: {
      headline: 'Gözünüz yolda kalsın',
      ios: {
        instruction: '“Hey Siri” deyip bunlardan birini söyleyin.',
        noteTitle: 'Yolun adını bildiğiniz gibi söyleyin',
        noteMessage:
          'Siri hangi yol diye sorunca “sahil”, “Tanjant” ya da “havaalanı” demeniz yeter.',
      },
      android: {
        instruction:
          'Yoroz simgesine basılı tutup bir kısayol seçin. Kısayolu ana ekrana da sürükleyebilirsiniz.',
        noteTitle: 'Google Asistan’da yalnızca İngilizce',
        noteMessage:
          'Asistan, uygulama komutlarını Türkçe desteklemiyor. “Hey Google, open traffic status in Yoroz” derseniz yanıtı yine Türkçe duyarsınız.',
      },
    },
    answer: {
      title: 'Yanıt',
      staleLabel: 'Güncel değil',
      loading: 'Trafiğe bakılıyor…',
      worstRoutes: 'Şu an en yoğun yollar şöyle.',
      noDelay: 'Ölçüm alınan yollarda şu an gecikme yok.',
      stale: 'Güncel bilgi alamadım. {{age}} önceki durum şöyle.',
      staleRoute: '{{description}}. Bu ölçüm {{age}} önce yapıldı.',
      noData: 'Şu an trafik bilgisi yok. Biraz sonra yeniden sorun.',
      noRoadData: '{{name}} için şu an trafik bilgisi yok.',
      unreachable: 'Trafik bilgisini alamadım. Bağlantınızı kontrol edip yeniden sorun.',
      missingName: 'Hangi yolun süresini öğrenmek istersiniz? Ekrandan bir yol seçin.',
      unknownName:
        'Bu isimde bir yol bulamadım. Sahil Yolu, Tanjant ya da Değirmendere gibi bir ana yolu sorabilirsiniz.',
    },
    speechFailed: {
      title: 'Yanıt sesli okunamadı',
      message: 'Telefonunuzun metin okuma ayarlarını kontrol edin.',
    },
  },
  en: {
    title: 'Voice commands',
    trafficTitle: 'Traffic status',
    routeTitle: 'Route time',
    roadPicker: 'Choose a road',
    quotation: '“{{text}}”',
    commands: {
      traffic: {
        phrase: 'Yoroz traffic status',
        description: 'Says the three busiest roads and their times',
      },
      route: {
        phrase: 'Yoroz route time',
        description: 'Says both directions of the road you choose',
      },
      cameras: { phrase: 'Open cameras in Yoroz', description: 'Opens the city cameras' },
      planner: { phrase: 'Open route planner in Yoroz', description: 'Opens the route planner' },
    },
    actions: { try: 'Try', stop: 'Stop', askAgain: 'Ask again' },
    help: {
      headline: 'Eyes on the road',
      ios: {
        instruction: 'Say “Hey Siri”, then one of these commands.',
        noteTitle: 'Name the road your own way',
        noteMessage: 'When Siri asks which road, “coastal road”, “Tanjant” or “airport” is enough.',
      },
      android: {
        instruction:
          'Touch and hold the Yoroz icon and choose a shortcut. You can drag it to your home screen too.',
        noteTitle: 'With Google Assistant',
        noteMessage: 'Set Assistant to English and say “Hey Google, open traffic status in Yoroz”.',
      },
    },
    answer: {
      title: 'Answer',
      staleLabel: 'Out of date',
      loading: 'Checking the traffic…',
      worstRoutes: 'These are the busiest roads right now.',
      noDelay: 'There are no delays on the measured roads right now.',
      stale: 'I couldn’t get current traffic. This is how it was {{age}} ago.',
      staleRoute: '{{description}}. That was measured {{age}} ago.',
      noData: 'There is no traffic information right now. Ask again in a moment.',
      noRoadData: 'There is no traffic information for {{name}} right now.',
      unreachable: 'I couldn’t get the traffic. Check your connection and ask again.',
      missingName: 'Which road would you like the time for? Choose one on the screen.',
      unknownName:
        'I couldn’t find a road with that name. Ask for a main road, such as the coastal road, the airport road or Tanjant.',
    },
    speechFailed: {
      title: 'Couldn’t read the answer aloud',
      message: 'Check your phone’s text-to-speech settings.',
    },
  },
});
