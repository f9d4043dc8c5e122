/** A photo is stored by its id. Its address is made when it is answered, so the host may change. */
export const photoUrl = (publicUrl: string, id: string): string => `${publicUrl}/media/${id}.jpg`;

export const optionalPhotoUrl = (publicUrl: string, id: string | null): string | null =>
  id && photoUrl(publicUrl, id);

/** The small copy that lists show. */
export const thumbnailOf = (url: string): string =>
  url.replace(/(\/media\/[\w-]+)\.jpg$/, '$1.thumb.jpg');
