import express, { type RequestHandler, type Router } from 'express';
import type { HttpsFunction } from 'firebase-functions/https';

function storeRawBody(request: object, _response: unknown, rawBody: Buffer): void {
  Object.assign(request, { rawBody });
}

/** Serves each callable and HTTPS function at `/<name>`, with the body parsing of the Cloud Functions runtime. */
export function createFunctionsRouter(functions: Record<string, Pick<HttpsFunction, '__endpoint'>>): Router {
  const router = express.Router();
  router.use(express.json({ verify: storeRawBody }), express.raw({ type: '*/*', limit: '10mb', verify: storeRawBody }));
  for (const [name, handler] of Object.entries(functions)) {
    const { callableTrigger, httpsTrigger } = handler.__endpoint;
    if (callableTrigger || httpsTrigger) router.use(`/${name}`, handler as unknown as RequestHandler);
  }
  return router;
}
