import express, { type ErrorRequestHandler } from 'express';
import { Timestamp } from 'firebase-admin/firestore';
import { once } from 'node:events';
import path from 'node:path';
import { z } from 'zod';

import type { EmulatorAddress } from '../environment';
import type { MailInbox } from '../mail/inbox';
import { connectOffice, type Office } from './connect';
import { listProjects, loadEstate } from './estate';
import { FONT_PATHS } from './fonts';
import { OfficeError } from './office-error';
import { VIEWS } from './views';

interface OfficeServerOptions extends EmulatorAddress {
  mailInbox: Pick<MailInbox, 'listMessages'>;
}

// Four photos of 2 MB each, in base64.
const MAX_REQUEST_SIZE = '12mb';

function formatIssue({ path: fieldPath, message }: z.core.$ZodIssue): string {
  return fieldPath.length > 0 ? `${fieldPath.join('.')}: ${message}` : message;
}

const sendError: ErrorRequestHandler = (error: Error & { status?: number }, _request, response, _next) => {
  if (error instanceof z.ZodError) {
    response.status(400).json({ reason: 'invalid_input', message: error.issues.map(formatIssue).join('\n') });
  } else if (error instanceof OfficeError) {
    response.status(409).json({ reason: error.reason, message: error.message });
  } else {
    response.status(error.status ?? 500).json({ reason: 'request_failed', message: error.message });
  }
};

export async function startOfficeServer({ host, ports, mailInbox }: OfficeServerOptions) {
  const { office, firestore, media, close: closeConnection } = connectOffice({ host, ports });
  const app = express();

  app.set('json replacer', (_key: string, value: unknown) => (value instanceof Timestamp ? value.toMillis() : value));

  app.use(express.static(path.join(__dirname, 'page')));
  for (const [name, fontPath] of Object.entries(FONT_PATHS)) {
    // The checkout may be below a directory whose name starts with a dot.
    app.get(`/fonts/${name}.ttf`, (_request, response) => response.sendFile(fontPath, { dotfiles: 'allow' }));
  }

  app.get('/projects', async (_request, response) => {
    response.json(await listProjects(firestore));
  });

  for (const [name, loadView] of Object.entries(VIEWS)) {
    app.get(`/projects/:projectId/${name}`, async (request, response) => {
      response.json(await loadView(await loadEstate(firestore, request.params.projectId)));
    });
  }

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
