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
    addRoute(app, listSentRepliesEndpoint, (apiCall) => listSentReplies(context, apiCall.query, apiCall));
    addRoute(app, createReplyUploadUrlsEndpoint, (apiCall) =>
      createReplyUploadUrls(context, apiCall.params.id, apiCall),
    );
    addRoute(app, createReplyPlaybackUrlEndpoint, (apiCall) => createPlaybackUrl(context, apiCall.params.id, apiCall));
    addRoute(app, createReplyPosterUrlEndpoint, (apiCall) => createPosterUrl(context, apiCall.params.id, apiCall));
    addRoute(app, createReplyDownloadUrlEndpoint, (apiCall) => createDownloadUrl(context, apiCall.params.id, apiCall));

    addUploadRoute(app, context, '/media/replies/:id/video-upload', (requestId, writeBody) =>
      uploadReplyVideo(context, requestId, writeBody),
    );
    addUploadRoute(app, context, '/media/replies/:id/poster-upload', (requestId, writeBody) =>
      uploadReplyPoster(context, requestId, writeBody),
    );
    registerMediaRoutes(app, context);
  },
};
