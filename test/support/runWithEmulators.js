// Usage: node runWithEmulators.js [command [argument...]]
// Runs the command against empty test emulators. Without a command, keeps them up until Ctrl-C.
import './selectTestEmulators.js';
import { execa } from 'execa';
import { runWithLifecycle, waitForStop } from '../../dev/launcher/lifecycle.js';
import { startEmulators } from '../../dev/launcher/startEmulators.js';

const [command, ...commandArguments] = process.argv.slice(2);

await runWithLifecycle(async (lifecycle) => {
  if (!command) {
    await startEmulators(lifecycle);
    console.log('The emulators are ready. Ctrl-C stops them.');
    await waitForStop(lifecycle);
    return;
  }

  // A run that is interrupted before the command succeeds counts as a failure.
  process.exitCode = 1;
  await startEmulators(lifecycle);
  const { failed, shortMessage } = await execa(command, commandArguments, {
    preferLocal: true,
    stdio: 'inherit',
    cancelSignal: lifecycle.signal,
    reject: false,
  });
  if (failed) console.error(shortMessage);
  else process.exitCode = 0;
});
