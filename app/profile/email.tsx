export { EmailScreen as default } from '../../ui/accounts/EmailScreen';
