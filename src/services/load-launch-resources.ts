import type { Backend } from '@/api/backend';
import { hydrateStores } from '@/stores';
import { loadFonts } from '@/theme/fonts';

/** Loads the fonts, preferences and stored lists for the first frame. It never rejects. */
export async function loadLaunchResources(backend: Backend): Promise<void> {
  await Promise.allSettled([loadFonts(), hydrateStores(), backend.cacheRestoration]);
}
