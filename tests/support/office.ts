import type { Office } from '../../dev/office/connect';
import { OFFICE_URL, postJson } from './emulators';

/** The staff actions of dev/office/actions, called over HTTP. */
export const office = new Proxy({} as Office, {
  get:
    (_target, actionName: string) =>
    (input = {}) =>
      postJson(`${OFFICE_URL}/api/${actionName}`, input),
});

export interface Estate {
  projectId: string;
  unitId: string;
}

/** Creates a project with one unit. */
export async function createEstate({
  unitLabel,
  ...project
}: Parameters<Office['createProject']>[0] & { unitLabel?: string } = {}): Promise<Estate> {
  const { id: projectId } = await office.createProject(project);
  const { id: unitId } = await office.createUnit({ projectId, label: unitLabel });
  return { projectId, unitId };
}
