// Import this before any module of functions/src. It points them at a project of this test file's own, in which the
// emulator fires no trigger, so that a test calls each handler itself.
import { getAdminEnvironment, LOOPBACK_HOST } from '../../../dev/environment';
import { createId, ports } from '../../support';

export const ISOLATED_ENVIRONMENT = {
  GCLOUD_PROJECT: `demo-${createId()}`,
  ...getAdminEnvironment({ host: LOOPBACK_HOST, ports }),
};

Object.assign(process.env, ISOLATED_ENVIRONMENT);
