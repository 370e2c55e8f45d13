const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const XMLHttpRequest = require('xhr2');

/** jest-expo stubs fetch and has no XMLHttpRequest. This exposes real ones, which network.ts installs. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  constructor(...args) {
    super(...args);
    this.global.nodeNetwork = { fetch, Headers, Request, Response, AbortController, XMLHttpRequest };
  }
};
