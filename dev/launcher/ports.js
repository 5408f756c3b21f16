import { once } from 'node:events';
import { createServer } from 'node:net';
import { CommandError } from '../CommandError.js';
import { EMULATOR_HOST, SUITE_CONFIG } from '../emulators/settings.js';

export async function assertPortIsFree(port, serviceName) {
  const server = createServer().listen(port, EMULATOR_HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new CommandError(
      `Port ${port} (${serviceName}) is in use: stop the process that holds it.`,
    );
  }
  await once(server.close(), 'close');
}

export async function assertEmulatorPortsAreFree() {
  for (const [name, emulator] of Object.entries(SUITE_CONFIG.emulators)) {
    for (const port of [emulator.port, emulator.websocketPort].filter(Boolean)) {
      await assertPortIsFree(port, `${name} emulator`);
    }
  }
}
