import type { Guide } from '@treatment-log/domain';
import MiniSearch from 'minisearch';

import { t } from '@/i18n';

import { GUIDES, regulatoryBadge } from './library';

// Letters and digits are separate words, so "bpc 157", "BPC-157" and "bpc157" are one search.
const wordsOf = (text: string) => text.toLowerCase().match(/\p{L}+|\d+/gu) ?? [];

/** The guides say "diarrhoea", "tumours" and "recognised". Their readers may not. */
const inAmericanSpelling = (word: string) =>
  word
    .replace(/(rrh|pn|^)oe/, '$1e')
    .replace(/ae/, 'e')
    .replace(/(...)our/, '$1or')
    .replace(/(...)is(e|ation)/, '$1iz$2');

const searchable = (guide: Guide) => ({
  id: guide.id,
  title: guide.title,
  labels: [
    t(`learn.categories.${guide.category}`),
    t(`learn.evidence.${guide.evidence}`),
    regulatoryBadge(guide).label,
  ].join(' '),
  body: guide.body,
});

function buildIndex() {
  const built = new MiniSearch({
    fields: ['title', 'labels', 'body'],
    tokenize: wordsOf,
    processTerm: (word) => [word, inAmericanSpelling(word)],
    searchOptions: {
      processTerm: (word) => word,
      // The "b" of "b12" is no beginning of a word.
      prefix: (word, place, words) => word.length > 1 || place === words.length - 1,
      combineWith: 'AND',
      boost: { title: 10, labels: 5 },
    },
  });
  built.addAll(GUIDES.map(searchable));
  return built;
}

let index: MiniSearch | undefined;

/** The guides that have a word beginning with each word of the query, the best match first. */
export function searchGuides(query: string): Guide[] {
  if (wordsOf(query).length === 0) return GUIDES;
  index ??= buildIndex();
  return index.search(query).flatMap((match) => GUIDES.filter(({ id }) => id === match.id));
}
