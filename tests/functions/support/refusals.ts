export function expectRefusal(request: Promise<unknown>, reason: string, details = {}) {
  return expect(request).rejects.toMatchObject({ details: { reason, ...details } });
}

/**
 * Expects `successCount` of the concurrent `requests` to succeed, and each other one to be refused with `reason`, or
 * with the retryable `server_busy` when its transaction ran out of attempts.
 */
export async function expectRaceOutcome(requests: Promise<unknown>[], successCount: number, reason: string) {
  const results = await Promise.allSettled(requests);
  const errors = results.filter((result) => result.status === 'rejected').map((result) => result.reason);

  expect(errors.filter((error) => ![reason, 'server_busy'].includes(error.details?.reason))).toEqual([]);
  expect(requests.length - errors.length).toBe(successCount);
}
