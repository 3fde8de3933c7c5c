import { matchesSearch } from './matchesSearch';

test.each([
  ['', true],
  ['DOLAR', true],
  ['canad cad', true],
  ['dólar australiano', false],
])('searching "%s" in CAD, Dólar canadiense gives %s', (searchText, expected) => {
  expect(matchesSearch(searchText, ['CAD', 'Dólar canadiense', undefined])).toBe(expected);
});
