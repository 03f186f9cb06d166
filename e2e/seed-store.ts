/** Stores `state` as the persisted store `name` before the app starts. */
export function seedStore(page, name, state) {
  const entry = [`yoroz.${name}`, JSON.stringify({ state, version: 1 })];
  return page.addInitScript(([key, value]) => localStorage.setItem(key, value), entry);
}
