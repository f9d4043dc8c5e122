export { ProfileEditor as default } from '../../ui/accounts/ProfileEditor';
