import { LIMITS } from 'arcbook-functions/domain/limits.js';
import { playerLookupSchema } from 'arcbook-functions/domain/schemas.js';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { FormTextField } from '../../components/FormTextField.js';
import { StackScreen } from '../../components/StackScreen.js';
import { SubmitButton } from '../../components/SubmitButton.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { PlayerMatchCard } from './components/PlayerMatchCard.js';
import { findAddablePlayer, useRoster } from './services.js';

export function AddPlayerScreen() {
  const { sync } = useSession();
  const { currentEntries } = useRoster();
  const [player, setPlayer] = useState(null);

  async function findPlayer({ playerCode }) {
    setPlayer(await findAddablePlayer(sync, playerCode, currentEntries));
    Keyboard.dismiss();
  }

  const form = useSchemaForm({
    schema: playerLookupSchema,
    defaultValues: { playerCode: '' },
    onSubmit: findPlayer,
  });

  return (
    <StackScreen title="Add player">
      <FormTextField
        control={form.control}
        name="playerCode"
        label="Player code"
        hint={`The ${LIMITS.playerCodeLength}-character code from their player app.`}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
        onChange={() => setPlayer(null)}
        onSubmitEditing={form.submit}
      />
      {player ? (
        <PlayerMatchCard key={player.id} player={player} />
      ) : (
        <SubmitButton form={form} label="Find player" />
      )}
    </StackScreen>
  );
}
