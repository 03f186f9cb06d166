import { defineMessages } from '../define-messages';

export const planner = defineMessages({
  tr: {
    title: 'Rota planla',
    map: 'Rota haritası',
    origin: { label: 'Başlangıç', placeholder: 'Nereden?', prompt: 'Nereden çıkıyorsunuz?' },
    destination: { label: 'Varış', placeholder: 'Nereye?', prompt: 'Nereye gidiyorsunuz?' },
    promptHint: 'Haritaya dokunun ya da bir yer seçin.',
    pin: 'Haritadaki nokta',
    swap: 'Başlangıç ile varışın yerini değiştir',
    picker: {
      search: 'Yer ara',
      chooseOnMap: 'Haritadan seç',
      landmark: 'Önemli noktalar',
      junction: 'Semtler ve kavşaklar',
      noMatchTitle: 'Bu isimde bir yer bulunamadı',
      noMatchMessage: 'Listede olmayan bir yeri haritada işaretleyebilirsiniz.',
    },
    location: {
      undetermined: { title: 'Konumumu kullan', message: 'Rota bulunduğunuz yere göre çizilsin.' },
      denied: {
        title: 'Konum izni kapalı',
        message: 'Ayarlardan açın ya da noktayı kendiniz seçin.',
      },
      unavailable: { title: 'Konumunuz bulunamadı', message: 'Tekrar denemek için dokunun.' },
    },
    summary: '{{distance}} · varış {{time}}',
    status: {
      delayed: 'Normalden {{minutes}} dk uzun',
      onTime: 'Gecikme yok',
      estimate: 'Tahmini',
    },
    legs: 'Güzergâh',
    unnamedRoad: 'Ana yol',
    access: { title: 'Ara yollar', subtitle: 'Yaklaşık {{distance}}' },
    estimate: {
      title: 'Süre tahminidir',
      message: 'Güncel verisi olmayan yollarda normal süre esas alındı.',
    },
    closed: {
      badge: 'Kapalı',
      title: 'Rota kapalı bir yoldan geçiyor',
      message: 'Başka ana yol yok. Ara yollar için Haritalar’a bakın.',
    },
    detour: {
      title: 'Ara yollar daha kısa',
      message: 'Bu iki nokta arasında ana yollar çok dolaştırıyor.',
    },
    refusal: {
      originTooFar: {
        title: 'Başlangıç noktası ana yollara uzak',
        message:
          'Ana yollara en çok 5 km uzakta bir nokta seçin ya da yol tarifini Haritalar’dan alın.',
      },
      destinationTooFar: {
        title: 'Varış noktası ana yollara uzak',
        message:
          'Ana yollara en çok 5 km uzakta bir nokta seçin ya da yol tarifini Haritalar’dan alın.',
      },
      samePosition: { title: 'Başlangıç ve varış aynı', message: 'İkisinden birini değiştirin.' },
      noMainRoad: {
        title: 'Ana yola çıkmanız gerekmiyor',
        message: 'Ara yollar için yol tarifini Haritalar’dan alın.',
      },
    },
    changeDestination: 'Başka bir yer seç',
    openInMaps: 'Haritalar’da aç',
    directionsFailed: 'Harita uygulaması açılamadı.',
  },
  en: {
    title: 'Plan a route',
    map: 'Route map',
    origin: { label: 'Start', placeholder: 'Where from?', prompt: 'Where are you starting?' },
    destination: { label: 'Destination', placeholder: 'Where to?', prompt: 'Where are you going?' },
    promptHint: 'Tap a point on the map, or choose a place.',
    pin: 'Dropped pin',
    swap: 'Swap start and destination',
    picker: {
      search: 'Search places',
      chooseOnMap: 'Choose on the map',
      landmark: 'Landmarks',
      junction: 'Areas and junctions',
      noMatchTitle: 'No place has that name',
      noMatchMessage: 'You can mark any other place on the map.',
    },
    location: {
      undetermined: { title: 'Use my location', message: 'Plan from where you are.' },
      denied: {
        title: 'Location access is off',
        message: 'Turn it on in Settings, or choose the point yourself.',
      },
      unavailable: { title: 'Couldn’t find your location', message: 'Tap to try again.' },
    },
    summary: '{{distance}} · arrive {{time}}',
    status: {
      delayed: '{{minutes}} min longer than usual',
      onTime: 'No delay',
      estimate: 'Estimate',
    },
    legs: 'Route',
    unnamedRoad: 'Main road',
    access: { title: 'Side roads', subtitle: 'About {{distance}}' },
    estimate: {
      title: 'This time is an estimate',
      message: 'Roads without current data count at their usual time.',
    },
    closed: {
      badge: 'Closed',
      title: 'This route uses a closed road',
      message: 'There is no other main road. Check Maps for side roads.',
    },
    detour: { title: 'Side roads are shorter', message: 'The main roads go a long way round.' },
    refusal: {
      originTooFar: {
        title: 'The start is far from the main roads',
        message: 'Choose a point within 5 km of a main road, or get directions in Maps.',
      },
      destinationTooFar: {
        title: 'The destination is far from the main roads',
        message: 'Choose a point within 5 km of a main road, or get directions in Maps.',
      },
      samePosition: { title: 'Start and destination are the same', message: 'Change one of them.' },
      noMainRoad: {
        title: 'This trip needs no main road',
        message: 'Get directions for side roads in Maps.',
      },
    },
    changeDestination: 'Change destination',
    openInMaps: 'Open in Maps',
    directionsFailed: 'Couldn’t open the maps app.',
  },
});
