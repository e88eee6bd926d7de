import { matchTasksByTitle } from './taskMatching';

const TASKS = [
  'Send the invoice to Ada',
  'Call the dentist',
  'Pay the dentist’s bill',
  'Parent evening',
  'Renew library card',
  'Draft the quarterly report',
  'Expense report',
  'Book the café',
  '歯医者に電話する',
  'The One',
].map((title) => ({ title }));

it.each([
  ['the invoice', ['Send the invoice to Ada']],
  ['invoices', ['Send the invoice to Ada']],
  ['dentist', ['Call the dentist', 'Pay the dentist’s bill']],
  ['dentist bill', ['Pay the dentist’s bill']],
  ['report', ['Expense report', 'Draft the quarterly report']],
  ['Quarterly report.', ['Draft the quarterly report']],
  ['cafe', ['Book the café']],
  ['歯医者', ['歯医者に電話する']],
  ['the one', ['The One']],
  ['rent', []],
  ['car', []],
  ['annual tax report', []],
  ['', []],
])('matches %j to %j', (query, expected) => {
  expect(matchTasksByTitle(query, TASKS).map(({ title }) => title)).toEqual(expected);
});
