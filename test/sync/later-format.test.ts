import { MANIFEST_FORMAT_VERSION } from '@calebasse/core';
import { expect, onTestFinished, test } from 'vitest';
import { getCollection } from '../../functions/src/storage/firebase';
import { isUpdateRequiredStore } from '../../mobile/lib/format-support';
import { createCook } from '../support/backend';
import { createPhone } from './phone';

test('a catalogue in a later format asks for an update', async () => {
  const manifest = await getCollection('catalogue').doc('manifest').get();
  onTestFinished(() => manifest.ref.set(manifest.data()));
  await manifest.ref.update({ format_version: MANIFEST_FORMAT_VERSION + 1 });
  const phone = await createPhone(await createCook());
  phone.getAccount().catalogue.start();

  await phone.waitFor(() => expect(isUpdateRequiredStore.getState()).toBe(true));
});
