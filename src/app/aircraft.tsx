export { AircraftScreen as default } from '@/features/flights/aircraft/aircraft-screen';
