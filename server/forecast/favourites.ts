import { addFavourite, listFavourites, removeFavourite } from '../../core/forecast/favourites';
import { sql } from '../db/db';
import { wholeList } from '../db/paging';
import { route, type Route } from '../http/route';

export const favouriteRoutes: Route[] = [
  route(listFavourites, async ({ db, user }) =>
    wholeList(
      await db.rows<{ id: string }>(
        sql`SELECT beach_id AS id FROM favourites WHERE user_id = ${user.id}`,
      ),
    ),
  ),
  route(addFavourite, async ({ db, user, params }) => {
    await db.run(sql`
      INSERT INTO favourites (user_id, beach_id) VALUES (${user.id}, ${params.beachId})
      ON CONFLICT DO NOTHING`);
  }),
  route(removeFavourite, async ({ db, user, params }) => {
    await db.run(
      sql`DELETE FROM favourites WHERE user_id = ${user.id} AND beach_id = ${params.beachId}`,
    );
  }),
];
