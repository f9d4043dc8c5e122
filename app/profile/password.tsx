export { PasswordScreen as default } from '../../ui/accounts/PasswordScreen';
