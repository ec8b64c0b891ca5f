import {createTextSchema} from './validation';

const schema = createTextSchema('The name', 60);

test('a text schema accepts as many emoji as its limit', () => {
  expect(schema.isValidSync('😀'.repeat(60))).toBe(true);
});

test('a text schema names its limit for one more character', () => {
  expect(() => schema.validateSync('😀'.repeat(61))).toThrow(
    'The name can have at most 60 characters.',
  );
});
