export { WelcomeScreen as default } from '../ui/accounts/WelcomeScreen';
