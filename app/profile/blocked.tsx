export { BlockedScreen as default } from '../../ui/moderation/BlockedScreen';
