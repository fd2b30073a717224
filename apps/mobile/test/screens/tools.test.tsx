import { fireEvent, within } from 'expo-router/testing-library';

import { choose, field, fill, launch, press, screen } from '../support/app';

async function openTool(name: string) {
  await launch();
  await press('Tools', 'tab');
  await press(name);
}

const chooseUnit = (group: string, name: string) =>
  fireEvent.press(within(screen.getByLabelText(group)).getByRole('radio', { name }));

const shows = (text: string | RegExp) => expect(screen.getByText(text)).toBeOnTheScreen();

it('works out a volume, and refuses a diluent of zero', async () => {
  await openTool('Volume to draw');
  expect(field('Entered amount')).toHaveDisplayValue('');
  shows(/based only on your entered values/);
  shows(/Volume = entered amount ÷ concentration/);

  await fill('Drug amount', '10');
  await fill('Diluent volume', '2');
  await fill('Entered amount', '2.5');
  shows('0.5 mL');
  shows('50 units');

  await fill('Diluent volume', '0');
  shows('Enter a value greater than zero');
  expect(screen.queryByText('50 units')).toBeNull();
});

it('converts mcg to mg for a volume, but never IU', async () => {
  await openTool('Volume to draw');
  await fill('Drug amount', '10');
  await fill('Diluent volume', '2');
  chooseUnit('Unit of the entered amount', 'mcg');
  await fill('Entered amount to draw (mcg)', '250');
  shows('0.05 mL');
  shows('5 units');
  await fill('Entered amount', '50');
  shows('1 unit');

  chooseUnit('Unit of the entered amount', 'IU');
  shows(/IU does not convert/);
  expect(screen.queryByText('1 unit')).toBeNull();
});

it('says when a volume is more than the vial or the syringe holds', async () => {
  await openTool('Volume to draw');
  await fill('Drug amount in the vial', '5');
  await fill('Diluent volume in the vial', '2');
  await fill('Entered amount', '250');
  shows(/more than the whole vial holds.*does not fit in one 100-unit/);

  await fill('Entered amount', '3');
  shows(/^This does not fit in one 100-unit/);
  await fill('Entered amount', '2.5');
  expect(screen.queryByText(/Check the amounts/)).toBeNull();
});

it('never rounds a small concentration to zero', async () => {
  await openTool('Reconstitution');
  await fill('Drug amount', '0.0001');
  await fill('Diluent volume', '1000');
  shows('0.0000001 mg/mL');
});

it('converts units both ways', async () => {
  await openTool('Unit converter');
  await fill('Value (mg)', '0.25');
  shows('250 mcg');
  await choose('lb to kg');
  await fill('Value (lb)', '180');
  shows('81.6466 kg');
  await fill('Value', 'abc');
  shows(/Enter a number/);
});

it('gives a BMI', async () => {
  await openTool('BMI');
  await fill('Weight (kg)', '80');
  await fill('Height (cm)', '180');
  shows('24.7 kg/m²');
});

it('takes a height in feet and inches, and refuses one typed in the wrong unit', async () => {
  await openTool('BMI');
  await fill('Weight (kg)', '70');
  await fill('Height (cm)', '1,75');
  shows('Enter a value from 10 to 300 cm');
  expect(screen.queryByText(/\d kg\/m²/)).toBeNull();

  await choose('ft and in');
  await fill('Height (ft)', '5.10');
  shows('Enter a whole number');
  await fill('Height (ft)', '5');
  await fill('Plus inches', '10');
  shows('22.1 kg/m²');

  await choose('lb');
  await fill('Weight (lb)', '12');
  shows('Enter a value from 44.1 to 881.8 lb');
});

it('counts whole days of supply', async () => {
  await openTool('Supply days left');
  await fill('Quantity on hand', '0.3');
  await fill('Units used per dose', '0.1');
  await fill('Doses', '1');
  shows('3 days');
  await choose('per week');
  shows('21 days');
});
