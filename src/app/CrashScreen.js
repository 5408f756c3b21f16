import { ErrorState } from '../components/ErrorState.js';
import { Screen } from '../components/Screen.js';

export function CrashScreen({ resetErrorBoundary }) {
  return (
    <Screen>
      <ErrorState
        message="Everything you saved is safe. If this keeps happening, close Arcbook and open it again."
        onRetry={() => resetErrorBoundary()}
      />
    </Screen>
  );
}
