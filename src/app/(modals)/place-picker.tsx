export { PlacePickerScreen as default } from '@/features/planner/place-picker-screen';
