import { defineMessages } from '../define-messages';

export const plateaus = defineMessages({ tr: {}, en: {} });
