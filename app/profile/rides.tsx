export { MyRidesScreen as default } from '../../ui/rides/MyRidesScreen';
