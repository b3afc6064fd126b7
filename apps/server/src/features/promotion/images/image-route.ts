import { LARGEST_AVATAR_SIZE } from '@reach/contracts/avatars';
import { handleParamsSchema } from '@reach/contracts/creators';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../../../context';
import { sendObject } from '../../../infrastructure/http/send-object';
import { KeyedMutex } from '../../../infrastructure/keyed-mutex';
import { getAvatarFileKey, getPromotionKey } from '../../../infrastructure/media/media-keys';
import type { MediaStore } from '../../../infrastructure/media/media-store';
import { createWorkerPool } from '../../../infrastructure/worker-pool';
import { toCreatorSummary } from '../../creators/creator-summary';
import { getPublicCreator } from '../../creators/public-creator';
import { calculateImageVersion, getImageUrl, imageNameSchema, toImageContent } from './image-content';
import type { RenderTask } from './render-promotion-image.worker';

const imageParamsSchema = handleParamsSchema.extend({ version: z.string(), name: imageNameSchema });

const renderImage = createWorkerPool<RenderTask, Uint8Array>('render-promotion-image', import.meta.url);
const renderMutex = new KeyedMutex();

/** Renders the image unless it is stored. No row refers to the file, so the daily cleanup deletes it after a day. */
function ensureImageStored(mediaStore: MediaStore, key: string, task: RenderTask): Promise<void> {
  return renderMutex.runExclusive(key, async () => {
    if (await mediaStore.hasObject(key)) return;
    await mediaStore.writeObject(key, Buffer.from(await renderImage(task)));
  });
}

export function registerImageRoute(app: FastifyInstance, context: ServerContext): void {
  const { mediaStore } = context;
  app.get<{ Params: z.output<typeof imageParamsSchema> }>(
    '/media/promotion/:handle/:version/:name.png',
    { schema: { hide: true, params: imageParamsSchema } },
    async ({ params: { handle, version, name }, baseUrl }, reply) => {
      const creator = await getPublicCreator(context, handle);

      const content = toImageContent(toCreatorSummary(creator, baseUrl));
      // Link previews and the app's offline cache keep URLs of earlier versions.
      if (version !== calculateImageVersion(content)) return reply.redirect(getImageUrl(baseUrl, content, name));

      const key = `${getPromotionKey(creator.creatorId)}/${version}-${name}.png`;
      const photoPath =
        creator.avatarKey && mediaStore.getPath(getAvatarFileKey(creator.avatarKey, LARGEST_AVATAR_SIZE));
      await ensureImageStored(mediaStore, key, { name, content, photoPath });
      return sendObject(reply, mediaStore, { key, contentType: 'image/png', isPublic: true });
    },
  );
}
