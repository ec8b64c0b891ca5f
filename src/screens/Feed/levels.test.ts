import fc from 'fast-check';
import {resampleLevels} from './levels';

test('shrinking averages neighboring levels', () => {
  expect(resampleLevels([0, 1, 1, 1], 2)).toEqual([0.5, 1]);
});

test('stretching repeats levels', () => {
  expect(resampleLevels([0, 1], 4)).toEqual([0, 0, 1, 1]);
});

test('any input gives the requested number of levels between 0 and 1', () => {
  const levelsArbitrary = fc.array(fc.nat(100).map(percent => percent / 100));
  fc.assert(
    fc.property(levelsArbitrary, fc.nat(80), (levels, count) => {
      const validLevels = resampleLevels(levels, count).filter(level => level >= 0 && level <= 1);
      expect(validLevels).toHaveLength(count);
    }),
  );
});
