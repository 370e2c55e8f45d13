import type { DocumentData, Firestore, Query } from 'firebase-admin/firestore';

import { requireDocument } from './documents';

const MAX_ROW_COUNT = 50;

export type Row = DocumentData & { id: string };
export type Estate = Awaited<ReturnType<typeof loadEstate>>;

export async function listRows(query: Query): Promise<Row[]> {
  return (await query.get()).docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}

export function listNewestRows(query: Query, orderField: string): Promise<Row[]> {
  return listRows(query.orderBy(orderField, 'desc').limit(MAX_ROW_COUNT));
}

/** Lists the projects, oldest first. */
export async function listProjects(firestore: Firestore) {
  const { docs } = await firestore.collection('projects').get();
  return docs
    .sort((first, second) => first.createTime.toMillis() - second.createTime.toMillis())
    .map((project) => ({ id: project.id, name: project.get('name') }));
}

export async function loadEstate(firestore: Firestore, projectId: string) {
  const project = requireDocument(await firestore.doc(`projects/${projectId}`).get());
  const queryProject = (collectionName: string) =>
    firestore.collection(collectionName).where('projectId', '==', projectId);
  const units = await listRows(queryProject('units').orderBy('label'));

  /** Lists each unit's newest records of a collection that has no `projectId`, with the unit's label. */
  async function listUnitRows(collectionName: string, orderField: string): Promise<Row[]> {
    const rowsByUnit = await Promise.all(
      units.map(async (unit) => {
        const rows = await listNewestRows(
          firestore.collection(collectionName).where('unitId', '==', unit.id),
          orderField,
        );
        return rows.map((row): Row => ({ ...row, unitLabel: unit.label }));
      }),
    );
    // Timestamp.valueOf() returns a string that sorts chronologically.
    return rowsByUnit.flat().sort((first, second) => (first[orderField] < second[orderField] ? 1 : -1));
  }

  return { firestore, project, units, queryProject, listUnitRows };
}
