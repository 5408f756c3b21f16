import CloudOff from 'lucide-react-native/icons/cloud-off';
import { YStack } from 'tamagui';
import { Banner } from '../../components/Banner.js';
import { useIsOffline, useUnsentEntries } from '../../hooks/useSession.js';
import { formatCount } from '../../lib/formatText.js';
import { RefusedEditsBanner } from './RefusedEditsBanner.js';

export function SyncNotice() {
  const isOffline = useIsOffline();
  const entries = useUnsentEntries();
  const refusedEntries = entries.filter((entry) => entry.refusal);
  if (!isOffline && refusedEntries.length === 0) return null;

  const pendingCount = entries.length - refusedEntries.length;
  const offlineMessage =
    pendingCount > 0
      ? `${formatCount(pendingCount, 'change')} will sync when you reconnect.`
      : 'Showing what’s saved on this device.';

  return (
    <YStack gap="$2" paddingHorizontal="$4" paddingBottom="$2">
      {isOffline ? <Banner icon={CloudOff} title="Offline" message={offlineMessage} /> : null}
      {refusedEntries.length > 0 ? <RefusedEditsBanner entries={refusedEntries} /> : null}
    </YStack>
  );
}
