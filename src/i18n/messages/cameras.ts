import { defineMessages } from '../define-messages';

export const cameras = defineMessages({ tr: {}, en: {} });
