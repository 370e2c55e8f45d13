import './support/isolated-project';

import { MAX_PDF_BYTES } from '@chaikha/domain';
import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDiskBlobStore } from '../../dev/media/disk-blob-store';
import { firestoreBlobStore } from '../../functions/src/media/firestore-blob-store';
import { createId } from '../support';
import { firestore } from './support/documents';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'chaikha-blobs-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

describe.each([
  ['disk', createDiskBlobStore(() => path.join(temporaryDirectory, 'media'))],
  ['Firestore', firestoreBlobStore],
])('%s store', (_name, store) => {
  test.each([1, 1_000_000, 1_000_001, MAX_PDF_BYTES])('returns a file of %i bytes unchanged', async (byteCount) => {
    const key = createId();
    const content = randomBytes(byteCount);

    await store.write(key, content);

    expect((await store.read(key))!.equals(content)).toBe(true);
  });

  test('returns null for a missing key', async () => {
    expect(await store.read(createId())).toBeNull();
  });

  test('accepts the same write twice at once', async () => {
    const key = createId();

    await Promise.all([store.write(key, Buffer.from('same')), store.write(key, Buffer.from('same'))]);

    expect(String(await store.read(key))).toBe('same');
  });

  test('returns null for a removed key', async () => {
    const key = createId();
    await store.write(key, Buffer.from('removed'));

    await store.remove(key);

    expect(await store.read(key)).toBeNull();
  });

  test('keeps a key that starts with the removed one', async () => {
    const key = createId();
    await store.write(`${key}0`, Buffer.from('kept'));

    await store.remove(key);

    expect(String(await store.read(`${key}0`))).toBe('kept');
  });

  test('succeeds in removing a missing key', async () => {
    await expect(store.remove(createId())).resolves.toBeUndefined();
  });
});

test('the Firestore store leaves no chunk of a removed file', async () => {
  const key = createId();
  await firestoreBlobStore.write(key, randomBytes(1_500_000));

  await firestoreBlobStore.remove(key);

  expect(await firestore.collection(`mediaBlobs/${key}/chunks`).listDocuments()).toEqual([]);
});
