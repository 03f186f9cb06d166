export function PremiumAdBanner() {
  return null;
}
