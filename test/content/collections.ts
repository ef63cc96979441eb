export function listIds(records) {
  return records.map((record) => record.id);
}

/** Returns each value that has already occurred earlier in `values`. */
export function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

/** Returns the entries of `ids` that no record in `records` has. */
export function findUnknownIds(ids, records) {
  const knownIds = new Set(listIds(records));
  return ids.filter((id) => !knownIds.has(id));
}
