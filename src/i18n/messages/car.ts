import { defineMessages } from '../define-messages';

export const car = defineMessages({ tr: {}, en: {} });
