import { CALLABLE_INPUT_SCHEMAS, type CallableInput, type CallableName, type CallableOutput } from '@chaikha/domain';
import { GrpcStatus, type Transaction } from 'firebase-admin/firestore';
import { type CallableRequest, HttpsError, onCall } from 'firebase-functions/https';
import { z } from 'zod';

import { type Caller, requireSession } from './access';
import { firestore } from './database';
import { createRefusal } from './refusal';

export function parseRequestData<Schema extends z.ZodType>(schema: Schema, data: unknown): z.output<Schema> {
  const result = schema.safeParse(data);
  if (!result.success) throw createRefusal('invalid_input', `Invalid input: ${z.prettifyError(result.error)}`);
  return result.data;
}

function parseInput<Name extends CallableName>(name: Name, data: unknown): CallableInput<Name> {
  return parseRequestData(CALLABLE_INPUT_SCHEMAS[name], data) as CallableInput<Name>;
}

/**
 * Runs `handler` in a transaction. A refusal that it throws rolls its writes back; a refusal that it returns is thrown
 * after the commit, which keeps a failed-attempt count.
 */
export async function runRequestTransaction<Result>(
  handler: (transaction: Transaction) => Promise<Result | HttpsError>,
): Promise<Result> {
  const result = await firestore.runTransaction(handler).catch((error: { code?: unknown }) => {
    throw error.code === GrpcStatus.ABORTED ? createRefusal('server_busy', 'The transaction was contended.') : error;
  });
  if (result instanceof HttpsError) throw result;
  return result;
}

export interface CallContext {
  transaction: Transaction;
  caller: Caller;
  currentTime: Date;
}

/**
 * Runs `handler` in the same transaction as the session check, so that a call in flight writes nothing after a sign-out
 * or an account deletion.
 */
export function runSessionTransaction<Result>(
  request: CallableRequest,
  handler: (context: CallContext) => Promise<Result | HttpsError>,
): Promise<Result> {
  return runRequestTransaction(async (transaction) => {
    const caller = await requireSession(transaction, request.auth?.token);
    return handler({ transaction, caller, currentTime: new Date() });
  });
}

/** Validates the input only. `handler` is public unless it calls `runSessionTransaction`. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  handler: (input: CallableInput<Name>, request: CallableRequest) => Promise<CallableOutput<Name>>,
) {
  return onCall(async (request) => handler(parseInput(name, request.data), request));
}

/** Defines a callable whose whole `handler` is one session transaction. */
export function defineSessionCallable<Name extends CallableName>(
  name: Name,
  handler: (input: CallableInput<Name>, context: CallContext) => Promise<CallableOutput<Name> | HttpsError>,
) {
  return defineCallable(name, (input, request) => runSessionTransaction(request, (context) => handler(input, context)));
}
