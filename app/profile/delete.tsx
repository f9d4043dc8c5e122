export { DeleteAccountScreen as default } from '../../ui/accounts/DeleteAccountScreen';
