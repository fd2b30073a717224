import { matchesSearch, needsRedBadge } from '../src';

test.each([
  ['investigational', true],
  ['unapproved', true],
  ['research_only', true],
  ['approved', false],
  ['approved_elsewhere', false],
])('a guide that is %s has a red badge: %s', (regulatory, red) => {
  expect(needsRedBadge({ regulatory })).toBe(red);
});

test.each([
  ['bpc 157', true],
  ['BPC157', true],
  ['peptide bpc', true],
  ['', true],
  ['bpc insulin', false],
])('searching for "%s" finds BPC-157: %s', (query, found) => {
  expect(matchesSearch(query, 'BPC-157', 'A synthetic peptide.')).toBe(found);
});
