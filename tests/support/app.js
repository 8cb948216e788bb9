import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import { App } from '@/components/App';
import { PickerButton } from '@/components/ui/PickerButton';
import { forgetMemory } from './device';
import { documents } from './fakeDocuments';
import { files } from './fakeFiles';
import { disk } from './fakeStorage';
import { entriesOf } from './records';

export const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Starts the app on what storage holds. */
export async function launch() {
  render(<App />);
  await wait();
}

/** Starts the app for someone past onboarding who has stored these records. */
export async function launchWith(stored) {
  disk.reset(entriesOf(stored));
  await launch();
}

export async function restart() {
  screen.unmount();
  forgetMemory();
  await launch();
}

export const startPress = (element) => fireEvent.press(element, { nativeEvent: {} });

export async function press(element) {
  startPress(element);
  await wait();
}

/** Of several with one name, the last is the one on top: a dialog's. */
export const button = (name, role = 'button') => screen.getAllByRole(role, { name }).at(-1);
export const tap = (name, role) => press(button(name, role));
export const choose = (name) => press(screen.getByRole('radio', { name }));
export const openTab = (name) => press(screen.getAllByText(name).at(-1));
export const openProduct = (name) => press(screen.getByText(name));
export const field = (label) => screen.getByLabelText(label);

export async function type(label, text) {
  fireEvent(field(label), 'focus');
  fireEvent.changeText(field(label), text);
  fireEvent(field(label), 'blur');
  await wait();
}

/** Opens the form from Home and fills it in, by the fields' labels. */
export async function fillForm({ Category = 'Skincare', ...fields }) {
  await tap('Add manually');
  await tap('More details');
  await choose(Category);
  for (const [label, text] of Object.entries(fields)) await type(label, text);
}

export async function addProduct(fields) {
  await fillForm(fields);
  await tap('Save');
}

/** The camera reports a code many times, and may catch a neighbour's too. */
export async function scan(data) {
  await tap('Scan');
  const { onBarcodeScanned } = screen.getByTestId('camera').props;
  await act(async () =>
    [data, data, '96385074'].forEach((code) => onBarcodeScanned({ data: code })),
  );
  await wait();
}

export async function pickTime(label, time) {
  const picker = screen
    .UNSAFE_getAllByType(PickerButton)
    .find(({ props }) => props.label === label);
  await act(async () => picker.props.onPick(time));
  await wait();
}

export async function exported() {
  await tap('Export data');
  return JSON.parse(files.get(shareAsync.mock.lastCall[0]));
}

export async function pickImport(content) {
  documents.next = content;
  await tap('Import');
}

const textOf = (node) => (typeof node === 'string' ? [node] : node.children.flatMap(textOf));

export const rowNames = () => screen.queryAllByTestId('product-row').map((row) => textOf(row)[0]);

/** Home's group titles and products, from the top. */
export const homeList = () =>
  screen.root
    .findAll(
      (node) =>
        typeof node.type === 'string' &&
        (node.props.testID === 'product-row' || node.props['aria-level'] === 2),
    )
    .map((node) => textOf(node)[0]);

/** Lets the time pass, and says whether the text showed at any moment. */
export async function showsWithin(ms, text) {
  for (let passed = 0; passed < ms; passed += 1000) {
    await wait(1000);
    if (screen.queryByText(text)) return true;
  }
  return false;
}
