import {calculateShardPageSize} from './listingsApi';

it.each([
  ['a full shard at 8 Mbit/s', 120_000, 270, 11],
  ['a full shard at 400 kbit/s', 120_000, 2_800, 1],
  ['a full shard at 100 kbit/s', 120_000, 10_000, 1],
  ['a nearly empty shard, which says nothing of the bandwidth', 500, 150, 1],
  ['a response without a measurable duration', 120_000, 0, 20],
])('sizes the next page after %s', (_description, receivedLength, durationMs, expectedSize) => {
  expect(calculateShardPageSize(receivedLength, durationMs)).toBe(expectedSize);
});
