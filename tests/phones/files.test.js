import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { launchWith, openTab, pickImport, tap, wait } from '../support/app';
import { documents } from '../support/fakeDocuments';
import { files, volume } from '../support/fakeFiles';
import { productRecord } from '../support/records';
import { TIDY } from '../support/sheets';

test('Export on a full phone says so, and does not crash', async () => {
  await launchWith({ products: [productRecord()] });
  await openTab('Settings');
  volume.isFull = true;
  await tap('Export data');
  expect(screen.getByText(/Could not export. Free some space/)).toBeVisible();
  expect(volume.hasCrashed).toBe(false);
});

test('a picked file is not copied on the UI thread, and no copy outlives Delete all data', async () => {
  await launchWith();
  await pickImport(TIDY);
  expect(documents.copiedOnUiThread).toBe(false);
  await tap('Import 6 products');
  await openTab('Settings');
  await tap('Delete all data');
  await wait(1000);
  await tap('Delete everything');
  const holding = [...files].filter(([, content]) => String(content) === TIDY).map(([uri]) => uri);
  expect(holding).toEqual(Platform.OS === 'ios' ? [] : [expect.stringMatching(/^content:/)]);
});
