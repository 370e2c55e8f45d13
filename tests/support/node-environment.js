const { TestEnvironment } = require('jest-environment-node');

const { deferredFetch } = require('./deferred-fetch');

module.exports = class NodeEnvironment extends TestEnvironment {
  constructor(...args) {
    super(...args);
    this.global.fetch = deferredFetch;
  }
};
