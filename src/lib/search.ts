/** Folds letter case and Turkish letters to ASCII, and removes spaces and punctuation. */
export function normaliseSearchText(text: string): string {
  // NFD separates the marks of ç, ğ, İ, ö, ş, ü and â. The dotless ı has no decomposition.
  return text
    .normalize('NFD')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** An empty `query` matches every `text`. */
export function matchesSearch(text: string, query: string): boolean {
  return normaliseSearchText(text).includes(normaliseSearchText(query));
}
