import type { Feature } from '../feature';
import type { Services } from '../ports';
import { flagRoutes } from './flagRoutes';
import { peopleRoutes } from './peopleRoutes';

export const moderation = ({ settings }: Services): Feature => ({
  routes: [...flagRoutes(settings), ...peopleRoutes(settings)],
});
