import { sortNaturally } from './naturalOrder';

test.each([
  ['numbers by value', ['B-2', 'B-03', 'B-10']],
  ['each number of a code', ['2-10-1', '10-2-1', '10-2-11']],
  ['letters in any case', ['a-1', 'B-1', 'c-1']],
  ['a prefix first', ['B', 'B-1', 'B-1a']],
])('sorts %s', (_name, expected) => {
  expect(sortNaturally([...expected].reverse(), code => code)).toEqual(
    expected,
  );
});
