import { act, fireEvent, screen } from '@testing-library/react-native';
import { get } from 'axios';

import { addProduct, editProduct } from '@/services/products/editing';
import { choose, field, launchWith, openProduct, scan, tap, type } from '../../support/app';
import { photoNames, storePhoto } from '../../support/fakePhotos';
import { disk } from '../../support/fakeStorage';
import { BAG, lipstick, productRecord } from '../../support/records';

const [OWNED_CODE, NEW_CODE] = ['0711719814153', '3600523307586'];
const PHOTO = '1-tube.jpg';

const newest = () => disk.all('product').at(-1);
const credits = () => screen.queryAllByText(/^From .*: /).map(({ props }) => props.children);
const ruby = (fields) => lipstick({ barcode: OWNED_CODE, ...fields });
const skyHigh = () =>
  productRecord({
    name: 'Sky High Mascara',
    brand: 'Maybelline',
    category: 'makeup',
    paoMonths: 6,
  });

const lookupKnows = (brands, name) =>
  get.mockResolvedValue({ data: { status: 1, product: { brands, product_name: name } } });

async function takeSuggestion(product, label) {
  await launchWith({ products: [product] });
  await tap('Add manually');
  await type('Name', product.name.slice(0, 3));
  await tap(label);
}

async function buyAgain(product) {
  await launchWith({ products: [product], locations: BAG });
  await openProduct(product.name);
  await tap('Used up');
  await tap('Buy again');
}

describe('an owned barcode', () => {
  test('typed and cleared again leaves only what the user entered', async () => {
    await launchWith({ products: [ruby()] });
    await tap('Add manually');
    await type('Name', 'Good Genes');
    await choose('Skincare');
    await type('Shelf-life date', '03/2029');
    await tap('Today');
    await tap('More details');
    await type('Barcode', OWNED_CODE);
    expect(credits()).toEqual([
      'From MAC Retro Matte (Ruby Woo): brand, shade, colour, period after opening, volume',
    ]);
    await type('Barcode', '');
    expect(credits()).toEqual([]);
    await tap('Save');
    expect(newest()).toMatchObject({
      name: 'Good Genes',
      brand: null,
      type: null,
      swatch: null,
      volume: null,
      paoMonths: null,
    });
  });

  test('tells of the pack, and never of dates, state or notes', async () => {
    const notes = 'Mine';
    await launchWith({ products: [ruby({ openedDate: '2026-12-01', notes, price: '9.00' })] });
    await scan(OWNED_CODE);
    await tap('Save');
    await tap('Save anyway');
    expect(newest()).toMatchObject({
      swatch: 'ruby',
      volumeUnit: 'g',
      state: 'unopened',
      notes: null,
      price: null,
    });
  });

  test.each([
    ['is unknown', () => {}, { name: 'Retro Matte', paoMonths: 18, type: 'lip' }],
    [
      'is known to the lookup',
      () => lookupKnows('MAC Cosmetics', 'Retro Matte Lipstick'),
      { name: 'Retro Matte Lipstick', paoMonths: 18, volume: 3 },
    ],
  ])('changed to a code that %s keeps the line, and not the colour', async (_, prepare, kept) => {
    await launchWith({ products: [ruby()] });
    prepare();
    await scan(OWNED_CODE);
    await type('Barcode', NEW_CODE);
    await type('Shade', 'Diva');
    await tap('Save');
    expect(newest()).toMatchObject({ ...kept, barcode: NEW_CODE, swatch: null });
  });

  test.each([
    ['Garnier', 'Ultra Doux'],
    ['MAC', 'Stack Mascara'],
  ])('changed to the code of %s %s lends nothing', async (brand, name) => {
    await launchWith({ products: [ruby()] });
    lookupKnows(brand, name);
    await scan(OWNED_CODE);
    await type('Barcode', NEW_CODE);
    expect(field('Name')).toHaveDisplayValue(name);
    expect(credits()).toEqual([]);
  });

  test('that was scanned goes with its shade, and is not suggested back', async () => {
    await launchWith({ products: [ruby()] });
    await scan(OWNED_CODE);
    fireEvent(field('Name'), 'focus');
    expect(screen.queryByLabelText('From your shelf')).toBeNull();
    await type('Shade', 'Chili');
    expect(screen.queryByText(/already own/)).toBeNull();
    await tap('Save');
    expect(newest()).toMatchObject({ shade: 'Chili', barcode: null, swatch: null, paoMonths: 18 });
  });

  test('in Edit gives nothing to a product of another kind', async () => {
    const cream = productRecord({ name: 'Day Cream', shelfLifeDate: '2028-03-31' });
    await launchWith({ products: [ruby(), cream] });
    await openProduct('Day Cream');
    await tap('Edit');
    await tap('More details');
    await type('Barcode', OWNED_CODE);
    expect(credits()).toEqual([]);
  });

  test('in Edit fills the gaps, and stores the type that it shows', async () => {
    const plain = productRecord({ name: 'Mystery', category: 'makeup', paoMonths: 6 });
    await launchWith({ products: [ruby(), plain] });
    await openProduct('Mystery');
    await tap('Edit');
    await tap('More details');
    await type('Barcode', OWNED_CODE);
    await tap('Save');
    await tap('Save anyway');
    expect(newest()).toMatchObject({ name: 'Mystery', paoMonths: 6, brand: 'MAC', type: 'lip' });
  });
});

describe('a suggestion', () => {
  test.each(['Sky High Mascara Waterproof', 'Sky High', 'Sky Hi Mascara', 'New Sky High Mascara'])(
    'stays when the name becomes %s',
    async (name) => {
      await takeSuggestion(skyHigh(), 'Maybelline Sky High Mascara');
      await type('Name', name);
      await tap('Today');
      await tap('Save');
      if (screen.queryByText('Save anyway')) await tap('Save anyway');
      expect(newest()).toMatchObject({ name, brand: 'Maybelline', paoMonths: 6 });
    },
  );

  test.each([
    ['another name', () => type('Name', 'Hand cream')],
    ['Clear', () => tap('Clear')],
  ])('goes whole with %s, and what the user set stays', async (_, takeAway) => {
    await takeSuggestion(ruby(), 'MAC Retro Matte');
    await type('Shelf-life date', '03/2029');
    await takeAway();
    expect(credits()).toEqual([]);
    expect(field('Brand')).toHaveDisplayValue('');
    expect(field('Shelf-life date')).toHaveDisplayValue('03/2029');
    expect(screen.queryByRole('radio', { name: '18 months', checked: true })).toBeNull();
  });

  test('brings a brush’s No date', async () => {
    await takeSuggestion(productRecord({ name: 'Kabuki', category: 'tool' }), 'Kabuki');
    expect(credits()).toEqual(['From Kabuki: category, no date']);
    await tap('Save');
    await tap('Save anyway');
    expect(disk.all('product')).toHaveLength(2);
  });

  test('lends no type or colour that this release could not show', async () => {
    await buyAgain(ruby({ type: 'newer', swatch: 'newer', locationId: 'deleted' }));
    await tap('Save');
    expect(newest()).toMatchObject({ type: null, swatch: null, locationId: null });
  });
});

describe('Buy again', () => {
  test.each([
    ['a gift', { price: '0.00', currency: 'EUR' }, { price: null, currency: null }],
    ['dinars', { price: '4.500', currency: 'KWD' }, { price: '4.500', currency: 'KWD' }],
    ['a fine volume', { volume: 1.125 }, { volume: 1.125 }],
  ])('after %s', async (_, before, after) => {
    await buyAgain(ruby(before));
    await tap('Save');
    expect(newest()).toMatchObject({ state: 'unopened', ...after });
  });

  test.each([
    ['Diva', { swatch: null, photoPath: null, barcode: null }],
    ['ruby woo', { swatch: 'ruby', photoPath: PHOTO, barcode: OWNED_CODE }],
  ])('in the shade %s', async (shade, expected) => {
    await buyAgain(ruby({ photoPath: PHOTO }));
    await type('Shade', shade);
    await tap('Save');
    expect(newest()).toMatchObject({ shade, paoMonths: 18, ...expected });
  });

  test.each([
    ['unknown', () => {}, { name: 'Retro Matte', price: '20.00' }],
    [
      'another brand’s',
      () => lookupKnows('Nivea', 'Sun Cream'),
      { name: 'Sun Cream', price: null },
    ],
    [
      'that of another of the user’s products',
      () =>
        act(() => addProduct('serum', { name: 'Serum', category: 'skincare', barcode: NEW_CODE })),
      { name: 'Serum', price: null, volume: null },
    ],
  ])('under a code that is %s keeps nothing of the old shade', async (_, prepare, expected) => {
    await buyAgain(ruby({ photoPath: PHOTO, price: '20.00', currency: 'GBP' }));
    await prepare();
    await tap('More details');
    await type('Barcode', NEW_CODE);
    await type('Shelf-life date', '03/2029');
    await tap('Save');
    if (screen.queryByText('Save anyway')) await tap('Save anyway');
    expect(newest()).toMatchObject({ ...expected, shade: null, swatch: null, photoPath: null });
  });

  test('names no photo that was deleted while the form was open', async () => {
    const old = ruby({ photoPath: PHOTO });
    storePhoto(PHOTO);
    await buyAgain(old);
    await act(() => editProduct(old.id, { photoPath: null }));
    await tap('Save');
    expect([newest().state, newest().photoPath, photoNames()]).toEqual(['unopened', null, []]);
  });
});

describe('a haul', () => {
  async function saveFirstInYen() {
    await launchWith({ locations: BAG });
    await tap('Add manually');
    await type('Name', 'Toner');
    await choose('6 months');
    await choose('Handbag');
    await tap('Purchase');
    await tap(/^Currency/);
    await tap(/JPY/, 'radio');
    await tap('Bought today');
    await type('Channel', 'Loft');
    await type('Order number', 'A-17');
    await tap('Choose a receipt photo');
    await tap('Save and add another');
    await type('Name', 'Serum');
    await choose('6 months');
    await tap('Purchase');
    await type('Price', '2400');
  }

  test('keeps the place, shop, day, currency, order and receipt', async () => {
    await saveFirstInYen();
    expect(credits()).toEqual([
      'From Toner: location, purchase date, channel, order number, receipt photo',
    ]);
    await tap('Save');
    expect(newest()).toMatchObject({
      price: '2400',
      currency: 'JPY',
      locationId: 'bag',
      purchaseDate: '2027-01-05',
      channel: 'Loft',
      orderNumber: 'A-17',
      receiptPhotoPath: photoNames()[0],
    });
  });

  test('once cleared, leaves a typed price in the currency that it was typed in', async () => {
    await saveFirstInYen();
    await tap('Clear');
    await tap('Save');
    expect(newest()).toMatchObject({ currency: 'JPY', channel: null, receiptPhotoPath: null });
  });
});

test('a period typed under Other is not joined to the chip’s', async () => {
  await launchWith();
  await tap('Add manually');
  await type('Name', 'Toner');
  await choose('3 months');
  const box = () => field('Period after opening');
  const press = (key) => fireEvent.changeText(box(), box().props.value + key);
  fireEvent(box(), 'focus');
  press('4');
  expect(box()).toHaveDisplayValue('4');
  await choose('6 months');
  ['3', '0'].forEach(press);
  await tap('Save');
  expect(newest().paoMonths).toBe(30);
});
