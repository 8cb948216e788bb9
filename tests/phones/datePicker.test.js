import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { field, launchWith, tap } from '../support/app';
import { setTimeZone } from '../support/timeZone';

test('the calendar gives the local day', async () => {
  setTimeZone('Pacific/Kiritimati');
  const { open } = DateTimePickerAndroid;
  const picked = new Date(2028, 2, 15, 0, 30);
  await launchWith();
  await tap('Add manually');
  await tap('Shelf life calendar');
  const picker =
    Platform.OS === 'android'
      ? open.mock.calls[0][0]
      : screen.UNSAFE_getByProps({ display: 'inline' }).props;
  await act(async () => picker.onValueChange({}, picked));
  if (Platform.OS === 'ios') await tap('Done');
  expect(field('Shelf-life date')).toHaveDisplayValue('15 March 2028');
});
