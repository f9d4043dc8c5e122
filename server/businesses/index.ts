import type { Feature } from '../feature';
import type { Services } from '../ports';
import { cardRoutes } from './cardRoutes';
import { promotionRoutes } from './promotionRoutes';

export const businesses = ({ settings }: Services): Feature => ({
  routes: [...cardRoutes(settings), ...promotionRoutes(settings)],
});
