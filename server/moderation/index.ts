import type { Feature } from '../feature';
import type { Services } from '../ports';
import { blockRoutes } from './blockRoutes';
import { flagRoutes } from './flagRoutes';
import { suspensionRoutes } from './suspensionRoutes';

export const moderation = ({ settings }: Services): Feature => ({
  routes: [...flagRoutes(settings), ...suspensionRoutes(settings), ...blockRoutes(settings)],
});
