import { defineMessages } from '../define-messages';

export const pharmacies = defineMessages({ tr: {}, en: {} });
