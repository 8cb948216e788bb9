import { act, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';

import { field, fillForm, launch, launchWith, restart, tap, wait } from '../support/app';
import { forgetMemory } from '../support/device';
import { files } from '../support/fakeFiles';
import { gallery, photoNames, temporaryFiles } from '../support/fakePhotos';
import { disk } from '../support/fakeStorage';

const stored = () => disk.all('product')[0];

async function openForm() {
  await launchWith();
  await fillForm({ Name: 'Balm', 'Period after opening': '6' });
  await tap('Purchase');
}

test('when the system closes the app behind the camera, the form comes back with the photo', async () => {
  await openForm();
  await tap('Choose a photo');
  gallery.closesApp = true;
  await tap('Take a receipt photo');
  // A process that is killed cleans nothing up.
  act(forgetMemory);
  await restart();
  await wait();
  expect(field('Name')).toHaveDisplayValue('Balm');
  await tap('Save');
  expect(photoNames()).toEqual([stored().photoPath, stored().receiptPhotoPath]);
  await restart();
  expect(screen.getByText('Use first')).toBeVisible();
});

describe('when the system destroys the screens alone, behind a second photo', () => {
  // Lets the restart that was asked for take place.
  afterEach(() => wait(1000));

  async function loseScreens(meanwhile) {
    await openForm();
    await tap('Choose a photo');
    const [first] = temporaryFiles();
    gallery.closesApp = true;
    await tap('Take a receipt photo');
    screen.unmount();
    meanwhile?.(first);
    await launch();
    await wait(1000);
  }

  test('both photos are saved', async () => {
    await loseScreens();
    await tap('Save');
    expect(photoNames()).toEqual([stored().photoPath, stored().receiptPhotoPath]);
  });

  test('the stuck picker says so, and the app restarts only once the form has closed', async () => {
    await loseScreens();
    await tap('Take a receipt photo');
    expect(screen.getByText(/^Photos cannot be added just now/)).toBeVisible();
    expect(reloadAppAsync).not.toHaveBeenCalled();
    await tap('Save');
    await wait(1000);
    expect([stored().name, reloadAppAsync.mock.calls.length]).toEqual(['Balm', 1]);
  });

  test('a photo whose file has gone is dropped, with a word, and the rest is saved', async () => {
    await loseScreens((uri) => files.delete(uri));
    expect(screen.getByText(/^A photo was cleared away/)).toBeVisible();
    await tap('Save');
    expect([stored().photoPath, photoNames()]).toEqual([null, [stored().receiptPhotoPath]]);
  });
});

test('a photo that leaves the cache while the form is open stops one Save, and no more', async () => {
  await openForm();
  await tap('Choose a photo');
  files.delete(temporaryFiles()[0]);
  await tap('Save');
  expect(screen.getAllByText(/^A photo was cleared away/)).toHaveLength(2);
  expect(stored()).toBeUndefined();
  await tap('Save');
  expect(stored()).toMatchObject({ name: 'Balm', photoPath: null });
});
