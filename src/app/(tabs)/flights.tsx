export { FlightsScreen as default } from '@/features/flights/flights-screen';
