/**
 * Returns the records in which, since `previousRecords`, an edit from another device replaced an
 * edit by `coachId` that it was not based on. `knownEditIds` need no report: they are this
 * device's own edits, and those already reported.
 */
export function findOverwrittenRecords({ records, previousRecords = [] }, coachId, knownEditIds) {
  return records.filter((record) => {
    const winningEditId = record.overwrittenBy?.[coachId];
    if (!winningEditId || knownEditIds.has(winningEditId)) return false;
    const previousRecord = previousRecords.find(({ id }) => id === record.id);
    return Boolean(previousRecord) && previousRecord.overwrittenBy?.[coachId] !== winningEditId;
  });
}
