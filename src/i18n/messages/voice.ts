import { defineMessages } from '../define-messages';

export const voice = defineMessages({ tr: {}, en: {} });
