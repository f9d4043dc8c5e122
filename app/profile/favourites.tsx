export { FavouritesScreen as default } from '../../ui/forecast/FavouritesScreen';
