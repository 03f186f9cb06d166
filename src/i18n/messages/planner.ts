import { defineMessages } from '../define-messages';

export const planner = defineMessages({
  tr: { title: 'Rota planla' },
  en: { title: 'Plan a route' },
});
