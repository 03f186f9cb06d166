export { EditFavouritesScreen as default } from '@/features/cameras/favourites/edit-favourites-screen';
