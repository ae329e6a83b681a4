import type {Context} from '../../functions/src/core/context';

function reviveTimestamp(_key, value) {
  return value?.timestampMs === undefined ? value : new Date(value.timestampMs);
}

/** Also stops the clock at the time of the capture, when the open follow-ups are still ahead. */
export async function insertServerFixture(context: Context, {documents, capturedAt}) {
  const batch = context.firestore.batch();
  for (const [path, document] of Object.entries(documents)) {
    batch.set(context.firestore.doc(path), JSON.parse(JSON.stringify(document), reviveTimestamp));
  }
  await batch.commit();
  context.clock.now = () => capturedAt;
}
