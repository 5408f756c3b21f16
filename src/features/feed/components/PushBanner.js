import BellOff from 'lucide-react-native/icons/bell-off';
import { useCallback, useState } from 'react';
import { Banner } from '../../../components/Banner.js';
import { useForegroundEffect } from '../../../hooks/useForegroundEffect.js';
import { useSession } from '../../../hooks/useSession.js';
import { useTeam } from '../../../hooks/useTeam.js';
import { openNotificationSettings } from '../../../lib/openNotificationSettings';
import { registerForPush } from '../../../lib/pushGateway.js';
import { useMembership } from '../../teams/services.js';

/** Registers the device for push, and shows when permission is denied or the last send failed. */
export function PushBanner() {
  const { account, pushGateway } = useSession();
  const { membership } = useMembership(useTeam().teamId);
  const [canReceivePush, setCanReceivePush] = useState(true);

  // Registering on each return to the foreground picks up a permission granted in Settings.
  useForegroundEffect(
    useCallback(() => {
      if (pushGateway) registerForPush(pushGateway, account.id).then(setCanReceivePush);
    }, [pushGateway, account.id]),
  );

  if (canReceivePush && !membership?.hasPushFailure) return null;
  return (
    <Banner
      icon={BellOff}
      title="Notifications aren’t reaching you"
      message="Updates still show here."
      actionLabel="Settings"
      onAction={() => openNotificationSettings()}
    />
  );
}
