import { defineCallable, defineSessionCallable } from '../core/callable';
import type { ServerServices } from '../core/services';
import { getClientNetwork } from './client-network';
import { signOutDevice } from './sessions';
import { requestSignInCode, verifySignInCode } from './sign-in-codes';

export function createAuthFunctions(services: ServerServices) {
  return {
    requestSignInCode: defineCallable('requestSignInCode', (input, { rawRequest }) =>
      requestSignInCode(services, { ...input, clientNetwork: getClientNetwork(rawRequest) }, new Date()),
    ),
    verifySignInCode: defineCallable('verifySignInCode', (input) => verifySignInCode(services, input, new Date())),
    signOutDevice: defineSessionCallable('signOutDevice', signOutDevice),
  };
}
