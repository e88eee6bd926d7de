import { buildTestTag } from '../../test/builders';
import { parseQuickAdd } from './quickAdd';
import { getQuickAddSuggestions } from './quickAddSuggestions';

const TAGS = ['work', 'Wörter', 'home', 'world tour'].map(buildTestTag);

it.each([
  ['Plan', ['Plan today ', 'Plan tomorrow ', 'Plan !', 'Plan #']],
  ['Plan tomorrow #home ', ['Plan tomorrow #home !']],
  ['Plan !', ['Plan !high ', 'Plan !medium ', 'Plan !low ']],
  ['Plan !H', ['Plan !high ']],
  ['Plan #wor', ['Plan #work ', 'Plan #Wörter ']],
  ['Plan #work #', ['Plan #work #Wörter ', 'Plan #work #home ']],
])('suggests edits of %j', (text, expected) => {
  const suggestions = getQuickAddSuggestions(text, parseQuickAdd(text, new Date()), TAGS);
  expect(suggestions.map((suggestion) => suggestion.text)).toEqual(expected);
});
