import { MESSAGES } from 'arcbook-functions/domain/messages.js';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { YStack } from 'tamagui';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SignOutButton } from '../auth/components/SignOutButton.js';
import { VerifyEmailCard } from '../auth/components/VerifyEmailCard.js';
import { useProfile } from '../auth/services.js';
import { useEmailVerification } from '../auth/useEmailVerification.js';
import { ReceivedInvites } from './components/ReceivedInvites.js';
import { TeamRow } from './components/TeamRow.js';
import { useMemberships } from './services.js';

const NOTICES = new Map([
  ['no-access', { tone: 'danger', icon: Lock, title: 'No access', message: MESSAGES.noAccess }],
  ['deleted', { icon: Trash, title: 'Team deleted' }],
]);

export function TeamPickerScreen({ navigation, route }) {
  const { profile } = useProfile();
  const { status, memberships } = useMemberships();
  const { isVerified, checkVerification } = useEmailVerification();
  const notice = NOTICES.get(route.params?.notice);
  const hasTeams = memberships.length > 0;
  const openNewTeam = () => navigation.navigate('NewTeam');

  function renderTeams() {
    if (hasTeams) {
      return (
        <YStack flexGrow={1} gap="$3">
          {memberships.map((membership) => (
            <TeamRow
              key={membership.id}
              membership={membership}
              onPress={() => navigation.navigate('Team', { teamId: membership.teamId })}
            />
          ))}
        </YStack>
      );
    }
    if (status !== 'ready') return <QueryFallback status={status} />;
    return (
      <EmptyState
        icon={Users}
        title="Create your first team"
        message="Add your players, assign workouts and see every shot."
        actionLabel="New team"
        onAction={openNewTeam}
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Your teams"
          subtitle={profile?.displayName}
          right={<SignOutButton isCompact marginRight="$2" />}
        />
      }
      footer={hasTeams ? <Button label="New team" icon={Plus} onPress={openNewTeam} /> : null}
    >
      {notice ? (
        <Banner {...notice} actionLabel="Dismiss" onAction={() => navigation.replaceParams({})} />
      ) : null}
      {isVerified ? <ReceivedInvites /> : null}
      {renderTeams()}
      {isVerified === false ? <VerifyEmailCard checkVerification={checkVerification} /> : null}
    </Screen>
  );
}
