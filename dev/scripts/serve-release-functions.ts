// Serves the release entry of the functions as the Cloud Functions runtime would, for the release-entry test.
// Start it with child_process.fork: it sends its origin to the parent, and exits when the parent disconnects.
import express from 'express';
import type { AddressInfo } from 'node:net';

import releaseFunctions from '../../functions/src';
import { firestore } from '../../functions/src/core/database';
import { LOOPBACK_HOST } from '../environment';
import { createFunctionsRouter } from './functions-router';

const app = express().use(createFunctionsRouter(releaseFunctions));

// The Firestore emulator sends its events only to the Functions emulator, so the test posts this one.
app.post('/events/package-created/:packageId', async (request, response) => {
  const document = `packages/${request.params.packageId}`;
  const event = { document, data: await firestore.doc(document).get() };
  await releaseFunctions.onPackageCreated.run(event as Parameters<typeof releaseFunctions.onPackageCreated.run>[0]);
  response.json({});
});

const server = app.listen(0, LOOPBACK_HOST, () => {
  process.send?.(`http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`);
});
process.on('disconnect', () => process.exit());
