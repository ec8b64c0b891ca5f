import {createRequiredTextSchema, createTextSchema} from './validation';

const schema = createTextSchema('The name', 60);

test('a text schema accepts as many emoji as its limit', () => {
  expect(schema.isValidSync('😀'.repeat(60))).toBe(true);
});

test('a text schema names its limit for one more character', () => {
  expect(() => schema.validateSync('😀'.repeat(61))).toThrow(
    'The name can have at most 60 characters.',
  );
});

test('a required text of one zero-width space is missing', async () => {
  await expect(createRequiredTextSchema('Your name', 60).validate('\u200B')).rejects.toThrow(
    'Your name is required.',
  );
});
