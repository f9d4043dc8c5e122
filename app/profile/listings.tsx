export { MyListingsScreen as default } from '../../ui/market/MyListingsScreen';
