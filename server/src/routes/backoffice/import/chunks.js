// Small enough that the work on one chunk holds the event loop for milliseconds.
const CHUNK_SIZE = 250;

export function splitIntoChunks(items) {
  return Array.from(
    { length: Math.ceil(items.length / CHUNK_SIZE) },
    (_, index) => items.slice(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE),
  );
}

export function getIds(records) {
  return records.map(record => record.id);
}
