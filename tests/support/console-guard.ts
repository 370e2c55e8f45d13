import { format } from 'node:util';

let messages: string[] = [];
let allowedPatterns: RegExp[] = [];

/** Lets the current test log warnings or errors that match `pattern`. Any other one fails the test. */
export function allowConsoleMessage(pattern: RegExp) {
  allowedPatterns.push(pattern);
}

export function installConsoleGuard() {
  for (const method of ['warn', 'error'] as const) console[method] = (...args) => void messages.push(format(...args));
}

export function assertConsoleIsClean() {
  const unexpectedMessages = messages.filter((message) => !allowedPatterns.some((pattern) => pattern.test(message)));
  messages = [];
  allowedPatterns = [];
  if (unexpectedMessages.length > 0) throw new Error(`Unexpected console output:\n${unexpectedMessages.join('\n\n')}`);
}
