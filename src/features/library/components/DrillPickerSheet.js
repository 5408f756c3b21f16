import { useNavigation } from '@react-navigation/native';
import { LIMITS } from 'arcbook-functions/domain/limits.js';
import Plus from 'lucide-react-native/icons/plus';
import { XStack } from 'tamagui';
import { Button } from '../../../components/Button.js';
import { Chip } from '../../../components/Chip.js';
import { ListRow } from '../../../components/ListRow.js';
import { Sheet } from '../../../components/Sheet.js';
import { StatusText } from '../../../components/StatusText.js';
import { Body } from '../../../components/Text.js';
import { describeDrill, describeVolume } from '../descriptions.js';
import { useLibrary } from '../services.js';

export function DrillPickerSheet({ isOpen, listedDrills, onAdd, onClose }) {
  const navigation = useNavigation();
  const { drills } = useLibrary();
  const isFull = listedDrills.length >= LIMITS.drillsPerWorkout;

  function openDrillEditor() {
    onClose();
    navigation.navigate('DrillEditor');
  }

  function renderDrill(drill) {
    const listingCount = listedDrills.filter(({ id }) => id === drill.id).length;
    return (
      <ListRow
        key={drill.id}
        label={`Add ${drill.name}`}
        title={drill.name}
        subtitle={describeDrill(drill)}
        right={listingCount > 0 ? <Chip label={`×${listingCount}`} tone="upcoming" /> : null}
        actionIcon={Plus}
        isDisabled={isFull}
        onPress={() => onAdd(drill)}
      />
    );
  }

  const footer = (
    <>
      <StatusText tone="secondary" textAlign="center">
        {isFull
          ? `A workout holds up to ${LIMITS.drillsPerWorkout} drills.`
          : describeVolume(listedDrills)}
      </StatusText>
      <XStack gap="$2">
        <Button label="New drill" variant="secondary" flex={1} onPress={openDrillEditor} />
        <Button label="Done" flex={1} onPress={onClose} />
      </XStack>
    </>
  );

  return (
    <Sheet isOpen={isOpen} title="Add drills" onClose={onClose} footer={footer}>
      {drills.length > 0 ? (
        drills.map(renderDrill)
      ) : (
        <Body tone="secondary">The library has no drills yet. Create one first.</Body>
      )}
    </Sheet>
  );
}
