export { RidesScreen as default } from '../../ui/rides/RidesScreen';
