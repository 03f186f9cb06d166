export { TermsScreen as default } from '@/features/premium/legal-screens';
