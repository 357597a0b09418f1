import { imageUrlSchema } from '@saltchuck/domain';
import { onRequest } from 'firebase-functions/https';

import { readImageBytes } from './contentStore';

const ALLOWED_METHODS = ['GET', 'HEAD'];

/** `GET /<imageUrl>`. The URL contains the hash of the bytes, so a response never changes. */
export const getContentImage = onRequest({ cors: '*' }, async (request, response) => {
  if (!ALLOWED_METHODS.includes(request.method)) {
    response.set('Allow', ALLOWED_METHODS.join(', ')).sendStatus(405);
    return;
  }
  const imageUrl = imageUrlSchema.safeParse(request.path.split('/').at(-1));
  const bytes = imageUrl.success ? await readImageBytes(imageUrl.data) : undefined;
  if (!bytes) {
    response.sendStatus(404);
    return;
  }
  response
    .set('Cache-Control', 'public, max-age=31536000, immutable')
    .type('image/webp')
    .send(bytes);
});
