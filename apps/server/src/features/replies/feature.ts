import {
  createReplyDownloadUrlEndpoint,
  createReplyPlaybackUrlEndpoint,
  createReplyPosterUrlEndpoint,
  createReplyUploadUrlsEndpoint,
  listSentRepliesEndpoint,
} from '@reach/contracts/replies';
import type { Feature } from '../../context';
import { addRoute } from '../../infrastructure/http/add-route';
import { addUploadRoute } from '../../infrastructure/media/upload-route';
import { registerMediaRoutes } from './media-routes';
import { createDownloadUrl, createPlaybackUrl, createPosterUrl } from './reply-access';
import { listSentReplies } from './sent-replies';
import { createReplyUploadUrls, uploadReplyPoster, uploadReplyVideo } from './upload-reply';

export const repliesFeature: Feature = {
  registerRoutes(app, context) {
    addRoute(app, listSentRepliesEndpoint, (call) => listSentReplies(context, call.query, call));
    addRoute(app, createReplyUploadUrlsEndpoint, (call) => createReplyUploadUrls(context, call.params.id, call));
    addRoute(app, createReplyPlaybackUrlEndpoint, (call) => createPlaybackUrl(context, call.params.id, call));
    addRoute(app, createReplyPosterUrlEndpoint, (call) => createPosterUrl(context, call.params.id, call));
    addRoute(app, createReplyDownloadUrlEndpoint, (call) => createDownloadUrl(context, call.params.id, call));

    addUploadRoute(app, context, '/media/replies/:id/video-upload', (requestId, writeBody) =>
      uploadReplyVideo(context, requestId, writeBody),
    );
    addUploadRoute(app, context, '/media/replies/:id/poster-upload', (requestId, writeBody) =>
      uploadReplyPoster(context, requestId, writeBody),
    );
    registerMediaRoutes(app, context);
  },
};
