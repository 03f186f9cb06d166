import { getTimestampMinutesAgo } from '../clock';

export function buildList(items, overrides = {}) {
  return { items, updatedAt: getTimestampMinutesAgo(1), ...overrides };
}
