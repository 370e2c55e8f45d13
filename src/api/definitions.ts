import type { OrderByDirection, WhereFilterOp } from 'firebase/firestore';
import type { z } from 'zod';

export const PAGE_SIZE = 20;

export interface Row {
  id: string;
}

interface SourceDefinition<Item extends Row> {
  /** The id of the unit, project or user that the data belongs to. Losing a home erases the data of its scopes. */
  scopeId: string;
  /** The collection's path. */
  path: string;
  schema: z.ZodType<Item>;
  /** Whether the result is stored for the next launch. Leave it off where the number of keys has no bound. */
  isPersisted?: boolean;
  /** While set, no listener runs, and the result is the cached one. */
  isDisabled?: boolean;
}

export interface DocumentDefinition<Item extends Row> extends SourceDefinition<Item> {
  id: string;
}

export interface ListDefinition<Item extends Row> extends SourceDefinition<Item> {
  /** Distinguishes the lists of one `scopeId` and `path` in the cache. */
  name: string;
  /** Compare a timestamp field with a Date. */
  filters: [field: string, operator: WhereFilterOp, value: unknown][];
  orderBy?: [field: string, direction: OrderByDirection];
  limit?: number;
  /** Whether a malformed document fails the list, where skipping it would give a wrong result. */
  isStrict?: boolean;
  /** Set by `usePagedQuery`. */
  isPaged?: boolean;
}

export type QueryDefinition<Item extends Row = Row> = DocumentDefinition<Item> | ListDefinition<Item>;

export type CacheKey = readonly [
  scopeId: string,
  path: string,
  options: { id?: string; name?: string; isPersisted?: boolean; isPaged?: boolean },
];

export function getCacheKey(definition: QueryDefinition): CacheKey {
  const { scopeId, path, isPersisted } = definition;
  return 'id' in definition
    ? [scopeId, path, { id: definition.id, isPersisted }]
    : [scopeId, path, { name: definition.name, isPersisted, isPaged: definition.isPaged }];
}

/** Two definitions with the same listener key share one Firestore listener. */
export function getListenerKey({ schema: _schema, ...definition }: QueryDefinition): string {
  return JSON.stringify(definition);
}
