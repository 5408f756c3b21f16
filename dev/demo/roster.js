const SIGN_UP_INTERVAL_MS = 60_000;

/** Adds `addedAt` and `removedAt` to each player. Without `addedDay`, a player joins on `firstDay`. */
export function buildRoster(calendar, players, firstDay) {
  return players.map((player, index) => ({
    ...player,
    addedAt: calendar.getTime(player.addedDay ?? firstDay, '16:00') + index * SIGN_UP_INTERVAL_MS,
    removedAt: player.removedDay ? calendar.getTime(player.removedDay, '12:15') : null,
  }));
}
