import express, { type ErrorRequestHandler } from 'express';
import { once } from 'node:events';
import path from 'node:path';
import { z } from 'zod';

import { connectOffice, type Office } from './connect';
import type { EmulatorAddress } from './media-client';
import { OfficeError } from './office-error';

interface OfficeServerOptions extends EmulatorAddress {
  mailInbox: { listMessages(): unknown[] };
}

// Four photos of 2 MB each, in base64.
const MAX_REQUEST_SIZE = '12mb';

const sendError: ErrorRequestHandler = (error: Error & { status?: number }, _request, response, _next) => {
  if (error instanceof z.ZodError) {
    response.status(400).json({ reason: 'invalid_input', message: z.prettifyError(error) });
  } else if (error instanceof OfficeError) {
    response.status(409).json({ reason: error.reason, message: error.message });
  } else {
    response.status(error.status ?? 500).json({ reason: 'request_failed', message: error.message });
  }
};

export async function startOfficeServer({ host, ports, mailInbox }: OfficeServerOptions) {
  const { office, media, close: closeConnection } = connectOffice({ host, ports });
  const app = express();

  app.use(express.static(path.join(__dirname, 'page')));

  app.get('/mail', (_request, response) => {
    response.json(mailInbox.listMessages());
  });

  app.get('/media/:key', async (request, response) => {
    const file = await media.downloadFile(request.params.key);
    response.type(file.headers.get('Content-Type') ?? 'bin').send(Buffer.from(await file.arrayBuffer()));
  });

  app.post('/api/:actionName', express.json({ limit: MAX_REQUEST_SIZE }), async (request, response) => {
    const { actionName } = request.params;
    // Another origin cannot send this content type without a CORS preflight, which this server never grants.
    if (!request.is('json')) throw new OfficeError('invalid_input', 'Content-Type must be application/json.');
    if (!Object.hasOwn(office, actionName)) throw new OfficeError('not_found', `Unknown action ${actionName}.`);
    response.json((await office[actionName as keyof Office](request.body)) ?? {});
  });

  app.use(sendError);

  const server = app.listen(ports.office, host);
  await once(server, 'listening');

  return {
    async close() {
      server.close();
      server.closeAllConnections();
      await closeConnection();
    },
  };
}
