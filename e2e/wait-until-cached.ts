/** Waits until the app's stored lists contain the JSON text `fragment`. */
export function waitUntilCached(page, fragment) {
  return page.waitForFunction(
    (text) => localStorage.getItem('yoroz.query-cache')?.includes(text),
    fragment,
  );
}
