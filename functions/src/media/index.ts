import { onRequest } from 'firebase-functions/https';

import type { ServerServices } from '../core/services';
import { defineDailyJob } from '../core/trigger';
import { handleMediaRequest } from './request-handler';
import { deleteUnreferencedUploads } from './unreferenced-uploads';

export function createMediaFunctions({ blobStore, isMediaCorsEnabled }: ServerServices) {
  return {
    media: onRequest({ cors: isMediaCorsEnabled }, (request, response) =>
      handleMediaRequest(blobStore, request, response),
    ),
    deleteUnreferencedUploadsDaily: defineDailyJob('03:00', (currentTime) =>
      deleteUnreferencedUploads(blobStore, currentTime),
    ),
  };
}
