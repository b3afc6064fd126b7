import { AVATAR_SIZES, createAvatarUploadUrlEndpoint, LARGEST_AVATAR_SIZE } from '@reach/contracts/avatars';
import { idParamsSchema } from '@reach/contracts/endpoint';
import { z } from 'zod';
import type { Feature } from '../../context';
import { addRoute } from '../../infrastructure/http/add-route';
import { sendObject } from '../../infrastructure/http/send-object';
import { getAvatarFileKey, getAvatarKey } from '../../infrastructure/media/media-keys';
import { addUploadRoute } from '../../infrastructure/media/upload-route';
import { createAvatarUploadUrl, uploadAvatar } from './upload-avatar';

const avatarQuerySchema = z.object({
  size: z.coerce
    .number()
    .refine((size) => AVATAR_SIZES.includes(size), `Choose one of ${AVATAR_SIZES.join(', ')}`)
    .default(LARGEST_AVATAR_SIZE),
});

export const avatarsFeature: Feature = {
  registerRoutes(app, context) {
    addRoute(app, createAvatarUploadUrlEndpoint, ({ user, baseUrl }) =>
      createAvatarUploadUrl(context, user.id, baseUrl),
    );
    addUploadRoute(app, context, '/media/creators/:id/avatar-upload', (creatorId, writeBody) =>
      uploadAvatar(context, creatorId, writeBody),
    );

    app.get<{ Params: { id: string }; Querystring: { size: number } }>(
      '/media/avatars/:id',
      { schema: { hide: true, params: idParamsSchema, querystring: avatarQuerySchema } },
      ({ params, query }, response) => {
        const key = getAvatarFileKey(getAvatarKey(params.id), query.size);
        return sendObject(response, context.mediaStore, { key, contentType: 'image/jpeg', isPublic: true });
      },
    );
  },
};
