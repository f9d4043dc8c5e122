export { MyBusinessScreen as default } from '../../../ui/businesses/MyBusinessScreen';
