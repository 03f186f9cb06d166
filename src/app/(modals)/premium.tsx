export { PaywallScreen as default } from '@/features/premium/paywall/paywall-screen';
