export { PromotionEditor as default } from '../../ui/businesses/PromotionEditor';
