import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { ConfirmDialog } from './ConfirmDialog.js';

/**
 * Confirms a destructive async `action`; render it only while it should show. It calls `onClose`
 * on cancel and after success, and shows the error of a failure.
 */
export function ActionDialog({ action, onClose, ...dialogProps }) {
  async function runAndClose() {
    await action();
    onClose();
  }
  const { run, isBusy, error } = useAsyncAction(runAndClose, { isSingleUse: true });

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      isBusy={isBusy}
      error={error}
      onConfirm={run}
      onCancel={onClose}
      {...dialogProps}
    />
  );
}
