import { needsRedBadge } from './support/domain';

test.each([
  ['investigational', true],
  ['unapproved', true],
  ['research_only', true],
  ['approved', false],
  ['approved_elsewhere', false],
])('a guide that is %s has a red badge: %s', (regulatory, red) => {
  expect(needsRedBadge({ regulatory })).toBe(red);
});
