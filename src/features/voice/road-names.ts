import type { Route } from '@/features/routes/route-rules';
import { normaliseSearchText } from '@/lib/search';

/** Other names, English names and dictation spellings by road id, as normalised stems. */
const ROAD_ALIASES: Record<string, string[]> = {
  coastal: ['coast', 'seaside', 'shore'],
  degirmendere: ['degirmen', 'deirmen', 'deyirmen'],
  airport: ['havaliman', 'havaalan', 'havalan'],
  akyazi: ['stadyum', 'stadium'],
  tanjant: ['tanjat', 'tancant', 'tangent', 'yavuzselim'],
  akcaabat: ['akcabat', 'akcaabad', 'akchaabat'],
  macka: ['machka', 'gumushane'],
};

/** Matches "Akçaabat yönünde" and "towards the airport". Several directions are also road names. */
const DIRECTION_PATTERN = /\S+ (yon|istikamet|taraf)\S*|\b(to|towards?) (the )?\S+/g;

function getRoadStems({ roadId, name }: Route): string[] {
  const [firstWord = name] = name.split(' ');
  return [normaliseSearchText(firstWord), roadId, ...(ROAD_ALIASES[roadId] ?? [])];
}

/** A stem matches inside a word, which covers Turkish suffixes and names dictated as two words. */
function findFirstMentionedRoadId(text: string, routes: Route[]): string | undefined {
  const normalisedText = normaliseSearchText(text);
  const matches = routes
    .flatMap((route) =>
      getRoadStems(route).map((stem) => ({
        roadId: route.roadId,
        index: normalisedText.indexOf(stem),
      })),
    )
    .filter((match) => match.index >= 0)
    .sort((left, right) => left.index - right.index);
  return matches[0]?.roadId;
}

/** A direction counts as the road only when `spokenName` mentions no other. */
export function findSpokenRoadId(spokenName: string, routes: Route[]): string | undefined {
  const text = spokenName.split(/\s+/).map(normaliseSearchText).join(' ');
  return (
    findFirstMentionedRoadId(text.replace(DIRECTION_PATTERN, ''), routes) ??
    findFirstMentionedRoadId(text, routes)
  );
}
