const { TestEnvironment } = require('jest-environment-node');

const { createSingleUseFetch } = require('./single-use-fetch');

module.exports = class NodeEnvironment extends TestEnvironment {
  constructor(...args) {
    super(...args);
    this.global.fetch = createSingleUseFetch(fetch);
  }
};
