import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { InlineError } from '../../../components/InlineError.js';
import { Note } from '../../../components/Note.js';
import { CardTitle } from '../../../components/Text.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useSession } from '../../../hooks/useSession.js';
import { useTeam } from '../../../hooks/useTeam.js';
import { addPlayer } from '../services.js';

export function PlayerMatchCard({ player }) {
  const navigation = useNavigation();
  const { sync } = useSession();
  const { teamId } = useTeam();
  const { run, isBusy, isDone, error } = useAsyncAction(
    () => addPlayer(sync, teamId, player.playerCode),
    { isSingleUse: true },
  );

  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  return (
    <Card isHighlighted>
      <Note>Player {player.playerCode}</Note>
      <CardTitle isProportional>{player.displayName}</CardTitle>
      <InlineError message={error} />
      <Button label="Add to roster" marginTop="$2" isBusy={isBusy} onPress={run} />
    </Card>
  );
}
