export const MISSING_VALUE = '–';

const turkishCollator = new Intl.Collator('tr');

/** Turkish alphabetical order, in either app language, because the names are Turkish. */
export function compareByName(left: { name: string }, right: { name: string }): number {
  return turkishCollator.compare(left.name, right.name);
}

/** Joins the `details` that are present into one line. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
