import { defineMessages } from '../define-messages';

export const flights = defineMessages({ tr: {}, en: {} });
