export { PharmaciesScreen as default } from '@/features/pharmacies/pharmacies-screen';
