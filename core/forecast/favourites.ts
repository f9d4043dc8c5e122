import { answer, endpoint, type Page } from '../api/endpoint';

export const listFavourites = endpoint({
  method: 'GET',
  path: '/me/favourites',
  access: 'self',
  output: answer<Page<{ id: string }>>(),
});

export const addFavourite = endpoint({
  method: 'PUT',
  path: '/me/favourites/:beachId',
  access: 'self',
});

export const removeFavourite = endpoint({
  method: 'DELETE',
  path: '/me/favourites/:beachId',
  access: 'self',
});
