import { ListRow } from '../../components/ListRow.js';
import { Note } from '../../components/Note.js';
import { Section } from '../../components/Section.js';
import { StackScreen } from '../../components/StackScreen.js';
import { TextLink } from '../../components/TextLink.js';
import { useSession } from '../../hooks/useSession.js';
import { useTeam } from '../../hooks/useTeam.js';
import { SignOutButton } from '../auth/components/SignOutButton.js';
import { CoachesSection } from './components/CoachesSection.js';
import { DeleteTeamSection } from './components/DeleteTeamSection.js';
import { InvitesSection } from './components/InvitesSection.js';

export function TeamSettingsScreen({ navigation }) {
  const { account } = useSession();
  const { team, isHeadCoach } = useTeam();
  const renameLink = <TextLink label="Rename" onPress={() => navigation.navigate('RenameTeam')} />;

  return (
    <StackScreen title="Team settings">
      <ListRow title={team.name} subtitle={team.season} right={isHeadCoach ? renameLink : null} />
      <CoachesSection />
      {isHeadCoach ? <InvitesSection /> : null}
      <Section title="Account">
        <Note>Signed in as {account.email}</Note>
        <SignOutButton />
      </Section>
      {isHeadCoach ? <DeleteTeamSection /> : null}
    </StackScreen>
  );
}
