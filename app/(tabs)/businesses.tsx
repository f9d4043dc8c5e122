export { BusinessesScreen as default } from '../../ui/businesses/BusinessesScreen';
