import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Sortable from 'react-native-sortables';
import { YStack } from 'tamagui';
import { IconButton } from '../../../components/IconButton.js';
import { ListRow } from '../../../components/ListRow.js';
import { colors } from '../../../theme/tokens.js';
import { describeDrill } from '../descriptions.js';

export function WorkoutDrillRow({ drill, position, onOpenMenu }) {
  const handle = (
    <Sortable.Handle>
      <YStack
        aria-hidden
        testID="drag-handle"
        width="$touchTarget"
        height="$field"
        alignItems="center"
        justifyContent="center"
      >
        <GripVertical color={colors.textSecondary} size={20} />
      </YStack>
    </Sortable.Handle>
  );

  return (
    <ListRow
      title={`${position}. ${drill.name}`}
      subtitle={describeDrill(drill)}
      left={handle}
      right={
        <IconButton icon={Ellipsis} label={`Move or remove ${drill.name}`} onPress={onOpenMenu} />
      }
      gap={0}
      paddingVertical="$2"
      paddingHorizontal="$0.5"
      backgroundColor="$navy"
    />
  );
}
