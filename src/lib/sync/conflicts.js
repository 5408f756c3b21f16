/**
 * Returns the records in which, since `previousRecords`, an edit from another device replaced an
 * edit by `coachId` that it was not based on. `localEditIds` are this device's own edits.
 */
export function findOverwrittenRecords({ records, previousRecords = [] }, coachId, localEditIds) {
  return records.filter((record) => {
    const winningEditId = record.overwrittenBy?.[coachId];
    if (!winningEditId || localEditIds.has(winningEditId)) return false;
    const previousRecord = previousRecords.find(({ id }) => id === record.id);
    return Boolean(previousRecord) && previousRecord.overwrittenBy?.[coachId] !== winningEditId;
  });
}
