import Toast from 'react-native-toast-message';

// A new toast replaces the visible one, so it repeats that one's conflicts.
const shownConflictsByName = new Map();

function describeConflict({ didWin, name }) {
  return {
    text1: `“${name}” was also edited elsewhere`,
    text2: didWin
      ? 'Your edit came last and replaced the other one.'
      : 'A newer edit replaced yours.',
  };
}

function describeConflicts(conflicts) {
  if (conflicts.length === 1) return describeConflict(conflicts[0]);
  const lines = conflicts.map(
    ({ didWin, name }) =>
      `“${name}”: ${didWin ? 'your edit came last' : 'a newer edit replaced yours'}.`,
  );
  return { text1: `${conflicts.length} items were also edited elsewhere`, text2: lines.join('\n') };
}

export function showConflictToast(conflict) {
  shownConflictsByName.set(conflict.name, conflict);
  Toast.show({
    type: 'info',
    ...describeConflicts([...shownConflictsByName.values()]),
    onHide: () => shownConflictsByName.clear(),
  });
}
