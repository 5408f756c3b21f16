import CloudOff from 'lucide-react-native/icons/cloud-off';
import { YStack } from 'tamagui';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner.js';
import { useIsOffline, useSession, useUnsentEntries } from '../../hooks/useSession.js';
import { formatCount } from '../../lib/formatText.js';
import { RefusedEditsBanner } from './RefusedEditsBanner.js';

function getConnectionNotice({ isOffline, isStalled, pendingCount }) {
  const changes = formatCount(pendingCount, 'change');
  if (isOffline && pendingCount > 0)
    return { title: 'Offline', message: `${changes} will sync when you reconnect.` };
  if (isOffline) return { title: 'Offline', message: 'Showing what’s saved on this device.' };
  if (isStalled && pendingCount > 0)
    return { title: 'Still syncing', message: `${changes} saved only on this device.` };
  return null;
}

export function SyncNotice() {
  const isOffline = useIsOffline();
  const { isStalled } = useStore(useSession().sync.outbox.store);
  const entries = useUnsentEntries();
  const refusedEntries = entries.filter((entry) => entry.refusal);
  const pendingCount = entries.length - refusedEntries.length;
  const connectionNotice = getConnectionNotice({ isOffline, isStalled, pendingCount });
  if (!connectionNotice && refusedEntries.length === 0) return null;

  return (
    <YStack gap="$2" paddingHorizontal="$4" paddingBottom="$2">
      {connectionNotice ? <Banner icon={CloudOff} {...connectionNotice} /> : null}
      {refusedEntries.length > 0 ? <RefusedEditsBanner entries={refusedEntries} /> : null}
    </YStack>
  );
}
