import { fetchJson } from '../../dev/emulators/fetchJson.js';
import { EMULATOR_ENVIRONMENT } from '../../dev/emulators/settings.js';
import indexConfig from '../../firestore.indexes.json' with { type: 'json' };

/** Returns the indexes that the project's queries have used, in firestore.indexes.json format. */
export async function fetchUsedIndexes(projectId) {
  const baseUrl = `http://${EMULATOR_ENVIRONMENT.FIRESTORE_EMULATOR_HOST}/emulator/v1`;
  const project = `projects/${projectId}`;
  const { reports = [] } = await fetchJson(
    `${baseUrl}/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  return reports.map(({ index }) => ({
    collectionGroup: index.name.match(/collectionGroups\/([^/]+)/)[1],
    queryScope: index.queryScope,
    fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

/** Times end in "At". Soft-delete times are left out, since queries compare them only with null. */
function isRangeField(fieldPath) {
  return fieldPath.endsWith('At') && !['removedAt', 'deletedAt'].includes(fieldPath);
}

/**
 * Firestore serves an equality-only query from single-field indexes, but the emulator reports it
 * like any other, without operators. It lists equality fields alphabetically and then the range or
 * sort field, so that field shows by its position, its direction or its name.
 */
function isCompositeIndexRequired({ fields }) {
  if (fields.length < 2) return false;
  const fieldPaths = fields.map(({ fieldPath }) => fieldPath);
  const isAlphabetical = fieldPaths.join() === fieldPaths.toSorted().join();
  const hasDescendingField = fields.some(({ order }) => order === 'DESCENDING');
  return !isAlphabetical || hasDescendingField || isRangeField(fieldPaths.at(-1));
}

function getIndexKey({ collectionGroup, queryScope, fields }) {
  const fieldKeys = fields.map((field) => `${field.fieldPath}:${field.order ?? field.arrayConfig}`);
  return [collectionGroup, queryScope, ...fieldKeys].join();
}

export function selectMissingIndexes(usedIndexes) {
  const declaredKeys = new Set(indexConfig.indexes.map(getIndexKey));
  return usedIndexes.filter(
    (index) => isCompositeIndexRequired(index) && !declaredKeys.has(getIndexKey(index)),
  );
}
