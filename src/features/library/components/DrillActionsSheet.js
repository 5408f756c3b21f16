import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { Button } from '../../../components/Button.js';
import { Sheet } from '../../../components/Sheet.js';
import { StatusText } from '../../../components/StatusText.js';

/** Reorders or removes one listing without a drag. It stays open, for moves of several steps. */
export function DrillActionsSheet({ title, index, itemCount, onMove, onRemove, onClose }) {
  function removeAndClose() {
    onRemove();
    onClose();
  }

  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <StatusText tone="secondary">{`Position ${index + 1} of ${itemCount}`}</StatusText>
      <Button
        label="Move up"
        variant="secondary"
        icon={ArrowUp}
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <Button
        label="Move down"
        variant="secondary"
        icon={ArrowDown}
        isDisabled={index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
      <Button label="Remove from workout" variant="danger" onPress={removeAndClose} />
    </Sheet>
  );
}
