import { defineMessages } from '../define-messages';

export const planner = defineMessages({ tr: {}, en: {} });
