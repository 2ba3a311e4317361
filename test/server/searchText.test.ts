import {
  buildSearchText,
  createTextMatcher,
} from '../../server/turfIndex/searchText';

function isMatch(query: string, text: string) {
  return createTextMatcher(query)(buildSearchText(text));
}

test.each([
  ['arena GREEN', 'Greenfield Arena'],
  ['st marys', 'St. Mary’s Ground'],
  ['mg road', '12 M.G. Road'],
  ['M.G. Road', '12 MG Road'],
  ['kick off', 'Kick-Off'],
  ['kick-off', 'Kick Off'],
  ['kickoff', 'Kick-Off'],
  ['cafe', 'Café Turf'],
  ['शिवा', 'शिवाजी पार्क मैदान'],
  ['टर्फ', 'गोल टर्फ़'],
  ['गाँधी', 'गांधी नगर'],
  ['सेक्टर ५', 'सेक्टर 5'],
  ['"*%', 'Any turf'],
])('%s matches %s', (query, text) => {
  expect(isMatch(query, text)).toBe(true);
});

test.each([
  ['field', 'Greenfield Arena'],
  ['green park', 'Greenfield Arena'],
  ['वाजी', 'शिवाजी पार्क'],
  ['शव', 'शिवाजी पार्क'],
])('%s does not match %s', (query, text) => {
  expect(isMatch(query, text)).toBe(false);
});
