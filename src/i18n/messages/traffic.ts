import { defineMessages } from '../define-messages';

export const traffic = defineMessages({
  tr: {
    listTitle: 'Ana yollar',
    map: 'Trafik haritası',
    incidentLayer: 'Olaylar',
    fitAll: 'Tüm yolları göster',
    legend: 'Renkler: yeşil akıcı, sarı orta, turuncu yoğun, kırmızı kilit',
    selection: { title: 'Haritada seçili', clear: 'Seçimi kaldır' },
    detail: {
      map: '{{name}} haritası',
      normal: 'Normalde {{minutes}} dk · {{length}}',
      trend: { rising: 'Süre uzuyor', falling: 'Süre kısalıyor', steady: 'Süre değişmiyor' },
      section: '{{from}} – {{to}} arası {{level}}',
      share: 'Paylaş',
      shareMessage: '{{description}} ({{time}})\n{{url}}',
      shareFailed: 'Paylaşım penceresi açılamadı.',
    },
    chart: {
      title: 'Bugün',
      label: 'Bugünkü yolculuk süreleri',
      unit: 'dakika',
      reading: '{{time}} · {{minutes}} dk',
      emptyTitle: 'Bugün henüz ölçüm yok',
      emptyMessage: 'Ölçümler geldikçe grafik burada oluşur.',
    },
  },
  en: {
    listTitle: 'Main roads',
    map: 'Traffic map',
    incidentLayer: 'Incidents',
    fitAll: 'Show all roads',
    legend: 'Colours: green is clear, yellow moderate, orange heavy, red jammed',
    selection: { title: 'Selected', clear: 'Clear the selection' },
    detail: {
      map: 'Map of {{name}}',
      normal: 'Usually {{minutes}} min · {{length}}',
      trend: { rising: 'Getting slower', falling: 'Getting faster', steady: 'Holding steady' },
      section: '{{from}} to {{to}}: {{level}}',
      share: 'Share',
      shareMessage: '{{description}} ({{time}})\n{{url}}',
      shareFailed: 'Couldn’t open the share sheet.',
    },
    chart: {
      title: 'Today',
      label: 'Today’s travel times',
      unit: 'minutes',
      reading: '{{time}} · {{minutes}} min',
      emptyTitle: 'No readings yet today',
      emptyMessage: 'The chart fills in as readings arrive.',
    },
  },
});
