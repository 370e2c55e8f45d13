import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { killProcessGroup } from './process-group';

/** Runs `script` as the leader of a new process group, and resolves once that leader has exited. */
async function runGroupLeader(script: string) {
  const leader = spawn('sh', ['-c', script], { detached: true, stdio: ['ignore', 'pipe', 'ignore'] });
  // Every process of the group inherits stdout, so it closes when the last one exits.
  const groupExit = once(leader.stdout.resume(), 'close');
  await once(leader, 'exit');
  return { processGroupId: leader.pid, groupExit };
}

test('kills a process that has outlived the leader of its group', async () => {
  const { processGroupId, groupExit } = await runGroupLeader('sleep 300 &');

  killProcessGroup(processGroupId);

  await expect(groupExit).resolves.toBeDefined();
});

test('succeeds for a group that has no process', async () => {
  const { processGroupId } = await runGroupLeader('true');

  expect(() => killProcessGroup(processGroupId)).not.toThrow();
});
