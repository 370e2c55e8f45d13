const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { Agent } = require('node:http');
const XMLHttpRequest = require('xhr2');

const { deferredFetch } = require('../deferred-fetch');

// The Firestore emulator closes a connection after each response. Reusing it fails, and the SDK then backs off for 5 to 15 s.
XMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

/** jest-expo stubs fetch and has no XMLHttpRequest. This exposes real ones, which network.ts installs. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  constructor(...args) {
    super(...args);
    this.global.nodeNetwork = {
      fetch: deferredFetch,
      Headers,
      Request,
      Response,
      AbortController,
      XMLHttpRequest,
    };
  }
};
