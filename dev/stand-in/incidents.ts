import { Router } from 'express';

import { MINUTE_MS } from '@/lib/time';

const INCIDENTS = [
  { id: 'degirmendere-accident', type: 'accident', lat: 40.99755, lng: 39.7525, ageMinutes: 12 },
  { id: 'moloz-works', type: 'works', lat: 41.0112, lng: 39.7185, ageMinutes: 35 },
];

export function createIncidentRouter(): Router {
  const items = INCIDENTS.map(({ ageMinutes, ...incident }) => ({
    ...incident,
    reportedAt: new Date(Date.now() - ageMinutes * MINUTE_MS),
  }));
  return Router().get('/feeds/incident', (_request, response) => {
    response.json(items);
  });
}
