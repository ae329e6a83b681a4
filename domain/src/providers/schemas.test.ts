import {availabilitySchema, dailyHoursSchema, providerProfileSchema} from './schemas';

describe('dailyHoursSchema', () => {
  it.each([
    [0, 1440, true],
    [1320, 120, true],
    [1080, 0, true],
    [480, 480, false],
    [1440, 60, false],
    [480, 1441, false],
    [-1, 60, false],
    [480.5, 600, false],
  ])('validates opensAt %d and closesAt %d as %s', (opensAt, closesAt, expected) => {
    expect(dailyHoursSchema.safeParse({opensAt, closesAt}).success).toBe(expected);
  });
});

describe('availabilitySchema', () => {
  it.each([6, 8])('rejects a week of %i days', dayCount => {
    const workingHours = Array(dayCount).fill(null);

    expect(availabilitySchema.safeParse({workingHours, isAway: false}).success).toBe(false);
  });
});

describe('providerProfileSchema', () => {
  const {categoryIds, description} = providerProfileSchema.shape;

  it.each([
    [[], false],
    [['a', 'b', 'c', 'd', 'e'], true],
    [['a', 'b', 'c', 'd', 'e', 'f'], false],
    [['a', 'a'], false],
  ])('validates categoryIds %j as %s', (ids, expected) => {
    expect(categoryIds.safeParse(ids).success).toBe(expected);
  });

  it.each([
    [29, false],
    [30, true],
    [2000, true],
    [2001, false],
  ])('validates a padded description of %i characters as %s', (length, expected) => {
    expect(description.safeParse(`  ${'x'.repeat(length)}\n`).success).toBe(expected);
  });
});
