export { ProfileScreen as default } from '../../ui/accounts/ProfileScreen';
