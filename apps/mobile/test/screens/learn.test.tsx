import { GUIDE_CATEGORIES, guideSchema } from '@treatment-log/domain';

import { LIGHT } from '@/theme/tokens';

import bundled from '../../assets/guides.json';
import { fill, launch, press, screen } from '../support/app';

const RED = { color: LIGHT.tones.danger.ink };
const RED_BADGES: Record<string, string | undefined> = {
  investigational: 'Investigational',
  unapproved: 'Unapproved',
  research_only: 'Research only',
};

async function openLearn() {
  await launch();
  await press('Learn', 'tab');
}

it('bundles fifteen valid guides, in every category', () => {
  const guides = guideSchema.array().parse(bundled);
  expect(new Set(guides.map(({ id }) => id)).size).toBe(15);
  expect(new Set(guides.map(({ category }) => category))).toEqual(new Set(GUIDE_CATEGORIES));
});

it('opens every guide offline, with the disclaimer and a red badge where one is due', async () => {
  const network = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline'));
  await openLearn();
  expect(screen.getAllByText('Approved')[0]).not.toHaveStyle(RED);
  for (const { title, regulatory, references } of bundled) {
    await press(`${title},`);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.getByText(/^Inclusion is not a recommendation to use or buy/)).toBeOnTheScreen();
    for (const reference of references) expect(screen.getByText(reference)).toBeOnTheScreen();
    const badge = RED_BADGES[regulatory];
    if (badge) expect(screen.getByText(badge)).toHaveStyle(RED);
    await press('Back');
  }
  expect(network).not.toHaveBeenCalled();
});

it('searches the guides', async () => {
  await openLearn();
  await fill('Search', 'bpc 157');
  expect(screen.getByText('BPC-157')).toBeOnTheScreen();
  expect(screen.queryByText('Creatine')).toBeNull();

  await fill('Search', 'zzzz');
  expect(screen.getByText('No guide matches')).toBeOnTheScreen();
});
