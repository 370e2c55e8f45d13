import { repairRequestSchema } from '@chaikha/domain';

import { parseSnapshot } from '../core/database';
import { parseSnapshotOrSkip } from '../core/malformed-documents';
import type { DocumentChange } from '../core/trigger';
import { notifyUnit } from '../notifications/inbox';

/** Sends one notification for each timeline entry that the office appended. Entries never change their index. */
export async function notifyRepairChanges({ before, after }: DocumentChange): Promise<void> {
  const previousEntryCount = parseSnapshotOrSkip(repairRequestSchema, before)?.timeline.length ?? 0;
  const timeline = parseSnapshot(repairRequestSchema, after)?.timeline ?? [];

  for (const [index, { status }] of timeline.entries()) {
    if (index < previousEntryCount || status === 'submitted' || status === 'cancelled') continue;
    await notifyUnit(after.ref, repairRequestSchema, ({ id, unitId, description, createdAt }) => ({
      eventType: `repair_${status}`,
      unitId,
      refId: id,
      occurrenceId: String(index),
      title: description,
      // A later occupant may not read the request.
      isRecipient: (membership) => membership.historyStartAt <= createdAt,
    }));
  }
}
