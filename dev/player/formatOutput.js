import { DateTime } from 'luxon';

export function formatDueTime({ dueAt }) {
  return DateTime.fromMillis(dueAt).toFormat('yyyy-MM-dd HH:mm');
}

export function formatAssignmentHeading(player, assignment) {
  return `${player.displayName}: ${assignment.name}, due ${formatDueTime(assignment)}`;
}

export function formatVerdict({ zone, made, attempted }, verdict) {
  return `${zone} ${made}/${attempted} ${verdict}`;
}

/** Returns one line per row of text cells, with the columns aligned. */
export function formatTable(rows) {
  const widths = rows[0].map((_, column) => Math.max(...rows.map((row) => row[column].length)));
  return rows.map((row) =>
    row
      .map((cell, column) => cell.padEnd(widths[column]))
      .join('  ')
      .trimEnd(),
  );
}
