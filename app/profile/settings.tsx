export { SettingsScreen as default } from '../../ui/accounts/SettingsScreen';
