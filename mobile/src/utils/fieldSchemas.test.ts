import { createRequiredTextSchema, optionalPriceSchema } from './fieldSchemas';

describe('createRequiredTextSchema', () => {
  const titleSchema = createRequiredTextSchema(80);

  it('accepts 80 emoji', () => {
    expect(titleSchema.safeParse('🏠'.repeat(80)).success).toBe(true);
  });

  it('refuses 81 emoji', () => {
    const { error } = titleSchema.safeParse('🏠'.repeat(81));

    expect(error.issues[0].message).toBe('Use at most 80 characters.');
  });

  it('refuses only spaces', () => {
    expect(titleSchema.safeParse('   ').error.issues[0].message).toBe('Fill this in.');
  });
});

describe('optionalPriceSchema', () => {
  it('reads an empty field as null', () => {
    expect(optionalPriceSchema.parse(' ')).toBeNull();
  });

  it('refuses a range', () => {
    const { error } = optionalPriceSchema.safeParse('400-500');

    expect(error.issues[0].message).toBe('Enter one amount, like 450 or 450.50.');
  });
});
