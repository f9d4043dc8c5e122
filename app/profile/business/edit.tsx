export { CardEditor as default } from '../../../ui/businesses/CardEditor';
