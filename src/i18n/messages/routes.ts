import { defineMessages } from '../define-messages';

export const routes = defineMessages({
  tr: {
    level: {
      free: 'Akıcı',
      moderate: 'Orta',
      heavy: 'Yoğun',
      jammed: 'Kilit',
      unknown: 'Veri yok',
    },
    delay: '+{{minutes}} dk',
    noDelay: 'normal',
    spoken: {
      minutes_one: '{{count}} dakika',
      minutes_other: '{{count}} dakika',
      delay: '{{minutes}} dakika gecikme',
      noDelay: 'gecikme yok',
    },
  },
  en: {
    level: {
      free: 'Clear',
      moderate: 'Moderate',
      heavy: 'Heavy',
      jammed: 'Jammed',
      unknown: 'No data',
    },
    delay: '+{{minutes}} min',
    noDelay: 'usual',
    spoken: {
      minutes_one: '{{count}} minute',
      minutes_other: '{{count}} minutes',
      delay: '{{minutes}}-minute delay',
      noDelay: 'no delay',
    },
  },
});
