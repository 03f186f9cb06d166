import { createListQuery, useListQuery } from '@/api/list-query';
import type { Schemas } from '@/api/types';
import { compareByName } from '@/lib/text';
import { useServices } from '@/services';

export type Place = Schemas['Place'];

export function usePlaces() {
  const { client } = useServices().backend;
  return useListQuery(createListQuery(['places'], () => client.GET('/places')));
}

/** The places of one kind, in Turkish alphabetical order. */
export function selectPlaces(places: Place[], kind: Place['kind']): Place[] {
  return places.filter((place) => place.kind === kind).sort(compareByName);
}
