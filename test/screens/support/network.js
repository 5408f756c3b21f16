// Sends HTTP through Node without keep-alive. Transpiling blocks the event loop for longer than the
// emulators keep an idle connection, so a pooled socket could already be closed.
import http from 'node:http';
import { runInThisContext } from 'node:vm';

const nodeFetch = runInThisContext('fetch');

http.globalAgent = new http.Agent({ keepAlive: false });

// jest-expo installs Expo's fetch over a native module that sends nothing.
globalThis.fetch = (url, options) =>
  nodeFetch(url, { ...options, headers: { ...options?.headers, connection: 'close' } });
