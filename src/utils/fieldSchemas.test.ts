import { createOptionalTextSchema, createRequiredTextSchema } from './fieldSchemas';

const limits = { minLength: 2, maxLength: 5 };
const requiredSchema = createRequiredTextSchema(limits, 'Enter a name.');

it('counts a decomposed accent as one character', () => {
  expect(requiredSchema.isValidSync('e\u0301'.repeat(5))).toBe(true);
});

it('submits the trimmed text', () => {
  expect(requiredSchema.validateSync('  Alex \n')).toBe('Alex');
});

it('treats whitespace as a missing value', () => {
  expect(() => requiredSchema.validateSync('   ')).toThrow('Enter a name.');
});

it('names the minimum length', () => {
  expect(() => requiredSchema.validateSync('A')).toThrow('Use at least 2 characters.');
});

it('lets an optional field stay empty despite its minimum length', () => {
  expect(createOptionalTextSchema(limits).isValidSync('')).toBe(true);
});
