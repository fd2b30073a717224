import { GUIDES } from '@/features/learn/library';
import { searchGuides } from '@/features/learn/search-guides';

const found = (query: string) => searchGuides(query).map(({ id }) => id);
const GLP1_MEDICINES = ['liraglutide', 'semaglutide', 'tirzepatide'];

it.each([
  ['bpc 157', 'bpc-157'],
  ['BPC157', 'bpc-157'],
  ['research-only', 'tb-500'],
  ['ozem', 'semaglutide'],
  ['vitamin d', 'vitamin-d'],
  ['estrogen', 'menopausal-hormone-therapy'],
  ['apnea', 'tirzepatide'],
])('"%s" finds %s first', (query, id) => {
  expect(found(query)[0]).toBe(id);
});

it.each(['diarrhea', 'diarrhoea', 'diarrho', 'anesthesia', 'thyroid tumors'])(
  '"%s" is found in either spelling',
  (query) => {
    expect(found(query).sort()).toEqual(GLP1_MEDICINES);
  },
);

it('finds guides by their evidence label, before those that only use the word', () => {
  const labelled = GUIDES.filter(({ evidence }) => evidence === 'preliminary').map(({ id }) => id);
  expect(found('preliminary').slice(0, 3).sort()).toEqual(labelled.sort());
});

it.each(['iron', 'bpc insulin'])('"%s" finds nothing', (query) => {
  expect(found(query)).toEqual([]);
});

it.each(['', ' - '])('"%s" lists every guide', (query) => {
  expect(found(query)).toHaveLength(GUIDES.length);
});

it.each([
  ['sulfonylurea', ['liraglutide', 'semaglutide']],
  ['unborn baby', GLP1_MEDICINES],
  ['aveed lungs anaphylaxis', ['testosterone-therapy']],
  ['invasive breast cancer', ['menopausal-hormone-therapy']],
  ['world anti-doping agency', ['ipamorelin-and-cjc-1295', 'tb-500', 'tesamorelin']],
])('the guides state the risk of "%s"', (query, ids) => {
  expect(found(query).sort()).toEqual(ids);
});
