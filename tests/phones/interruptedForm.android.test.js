import { act, screen } from '@testing-library/react-native';

import { field, fillForm, launchWith, restart, tap, wait } from '../support/app';
import { forgetMemory } from '../support/device';
import { gallery, photoNames } from '../support/fakePhotos';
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
