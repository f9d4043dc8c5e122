export { CardPreviewScreen as default } from '../../../ui/businesses/CardPreviewScreen';
