export function createFakeBilling(options: { isPremium?: boolean } = {}) {
  return options;
}
