import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK_HOST } from '../../environment';
import { assertPortsFree } from './prerequisites';

async function listenOnFreePort() {
  const server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return { port: server.address().port, close: () => once(server.close(), 'close') };
}

test('a busy port is reported with its number and its use', async () => {
  const { port, close } = await listenOnFreePort();

  const check = assertPortsFree(LOOPBACK_HOST, { office: port }).finally(close);

  await expect(check).rejects.toThrow(`Port ${port} (office) is in use.`);
});

test('a free port is still free after the check', async () => {
  const { port, close } = await listenOnFreePort();
  await close();

  await assertPortsFree(LOOPBACK_HOST, { office: port });

  await expect(assertPortsFree(LOOPBACK_HOST, { office: port })).resolves.toBeUndefined();
});
