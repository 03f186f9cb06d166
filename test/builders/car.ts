import { buildList } from './list';

export function buildLiveSnapshot(list = buildList([])) {
  return { list, freshness: { status: 'live', updatedAt: list.updatedAt }, failure: null };
}

export function buildOfflineSnapshot(list = buildList([])) {
  return {
    list,
    freshness: { status: 'stale', updatedAt: list.updatedAt, cause: 'offline' },
    failure: 'offline',
  };
}

export function buildTrafficSnapshot({ routes = [], incidents = [] } = {}) {
  return {
    routes: buildLiveSnapshot(buildList(routes)),
    incidents: buildLiveSnapshot(buildList(incidents)),
  };
}
