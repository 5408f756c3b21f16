import { LIMITS } from 'arcbook-functions/domain/limits.js';
import { useState } from 'react';
import { getMissingDataStatus, useLiveRecords } from '../../hooks/useLiveRecords.js';
import { useIsOffline, useSession } from '../../hooks/useSession.js';
import { useTeam } from '../../hooks/useTeam.js';

const PAGE_SIZE = 25;

function getFeedSpec(teamId, count) {
  return { collection: 'feedEvents', teamId, newest: { field: 'createdAt', count } };
}

export function isUnread(event, coachId) {
  return !event.readBy.includes(coachId);
}

export function useHasUnreadEvents() {
  const { account } = useSession();
  const { records } = useLiveRecords(getFeedSpec(useTeam().teamId, PAGE_SIZE));
  return records.some((event) => isUnread(event, account.id));
}

/**
 * Returns `firstPage` followed by the older ones of `events`, which can be an outdated snapshot.
 * Returns null if the two do not overlap, since events between them would be missing.
 */
function appendOlderEvents(firstPage, events) {
  if (firstPage.length < PAGE_SIZE) return firstPage;
  const pageEndTime = firstPage.at(-1).createdAt;
  if (!events.some(({ createdAt }) => createdAt >= pageEndTime)) return null;

  const pageIds = new Set(firstPage.map(({ id }) => id));
  const isOlder = ({ id, createdAt }) => createdAt <= pageEndTime && !pageIds.has(id);
  return [...firstPage, ...events.filter(isOlder)];
}

/**
 * Returns {status, events, loadMore, refresh}, newest event first. One live query covers all
 * loaded pages, since separate pages would leave gaps as events arrive. Each page doubles its
 * size, which keeps the total reads within twice the events shown.
 */
export function useFeed() {
  const { sync } = useSession();
  const { teamId } = useTeam();
  const [count, setCount] = useState(PAGE_SIZE);
  const isOffline = useIsOffline();
  const { records: firstPage } = useLiveRecords(getFeedSpec(teamId, PAGE_SIZE));
  const requested = useLiveRecords(getFeedSpec(teamId, count));
  const previous = useLiveRecords(getFeedSpec(teamId, Math.max(PAGE_SIZE, count / 2)));
  const requestedEvents = appendOlderEvents(firstPage, requested.records);
  const isOutdated = requested.status === 'ready' && !requestedEvents;

  return {
    status: isOutdated ? getMissingDataStatus(isOffline) : requested.status,
    events: requestedEvents ?? appendOlderEvents(firstPage, previous.records) ?? firstPage,
    loadMore() {
      if (!isOutdated && requested.records.length === count) setCount(count * 2);
    },
    refresh: () => sync.refreshQuery(getFeedSpec(teamId, count)),
  };
}

export async function markEventsRead(sync, teamId, events) {
  for (let start = 0; start < events.length; start += LIMITS.feedEventsPerEdit) {
    const eventIds = events.slice(start, start + LIMITS.feedEventsPerEdit).map((event) => event.id);
    await sync.submitEdit({ type: 'markFeedRead', teamId, payload: { eventIds } });
  }
}
