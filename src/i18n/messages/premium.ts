import { defineMessages } from '../define-messages';

export const premium = defineMessages({ tr: { badge: 'Premium' }, en: { badge: 'Premium' } });
