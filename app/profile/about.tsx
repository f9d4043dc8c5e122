export { AboutScreen as default } from '../../ui/accounts/AboutScreen';
