import { seedStore } from './seed-store';

export function seedPremium(page) {
  return seedStore(page, 'entitlement', { premium: true, checkedAt: new Date().toISOString() });
}
