import { clientIdSchema } from '@chaikha/domain';
import { HttpsError, type HttpsFunction, type Request } from 'firebase-functions/https';

import { parseRequestData } from '../core/callable';
import { createRefusal } from '../core/refusal';
import type { BlobStore } from '../core/services';
import { deleteRequestedMedia } from './deletion';
import { downloadMedia } from './download';
import { verifyBearerToken } from './requester';
import { uploadMedia } from './upload';

type Response = Parameters<HttpsFunction>[1];

export async function handleMediaRequest(blobStore: BlobStore, request: Request, response: Response): Promise<void> {
  response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
  try {
    const token = await verifyBearerToken(request.get('authorization'));
    const key = parseRequestData(clientIdSchema, request.path.slice(1));

    switch (request.method) {
      case 'PUT':
        // rawBody is undefined when the request has no body or no Content-Type.
        await uploadMedia(blobStore, token, { key, query: request.query, content: request.rawBody ?? Buffer.of() });
        response.json({ key });
        break;
      case 'GET': {
        const { content, contentType } = await downloadMedia(blobStore, token, key);
        response.type(contentType).send(content);
        break;
      }
      case 'DELETE':
        await deleteRequestedMedia(blobStore, token, key);
        response.json({ key });
        break;
      default:
        throw createRefusal('invalid_input', `Method ${request.method} is not PUT, GET or DELETE.`);
    }
  } catch (error) {
    if (!(error instanceof HttpsError)) throw error;
    response.status(error.httpErrorCode.status).json(error.details);
  }
}
