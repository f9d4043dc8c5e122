export { ListingEditor as default } from '../../ui/market/ListingEditor';
