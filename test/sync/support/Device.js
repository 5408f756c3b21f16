import { randomUUID } from 'node:crypto';
import { applyPendingEdits, selectPendingEdits } from '../../../src/lib/sync/overlay.js';
import { getQueryKey } from '../../../src/lib/sync/queries.js';
import { openSyncClient } from '../../../src/lib/sync/syncClient.js';
import { createDeferred } from '../../lib/support/deferred.js';
import { createMemoryStorage } from '../../lib/support/memoryStorage.js';
import { connectProxiedClient } from './proxiedClient.js';
import { waitWithRecovery } from './waitWithRecovery.js';

/**
 * One coach's phone: the real sync client, with storage that outlives a restart and a connection
 * that can be cut. It has a session's `account` and `sync`, so feature services accept it as one.
 */
export class Device {
  /** The arguments of each onConflict call. */
  conflicts = [];
  isConnected = true;
  outboxStorage = createMemoryStorage();
  snapshotStorage = createMemoryStorage();

  /** `specs` are the queries that the device retains on every launch. */
  constructor(account, specs) {
    this.account = account;
    this.specs = specs;
  }

  async launch() {
    this.client = await connectProxiedClient(this.account);
    this.updateProxies();
    this.sync = await openSyncClient({
      db: this.client.db,
      functions: this.client.functions,
      coachId: this.account.id,
      outboxStorage: this.outboxStorage,
      snapshotStorage: this.snapshotStorage,
      createId: randomUUID,
      onConflict: (conflict) => this.conflicts.push(conflict),
    });
    for (const spec of this.specs) this.sync.liveQueries.retainQuery(spec);
    await this.waitForConnectionState();
  }

  /** Simulates process death: the client shuts down against storage that is then discarded. */
  async kill() {
    this.outboxStorage = createMemoryStorage(this.outboxStorage.rows);
    this.snapshotStorage = createMemoryStorage(this.snapshotStorage.rows);
    await this.sync.close();
    await this.client.dispose();
  }

  async restart() {
    await this.kill();
    await this.launch();
  }

  /** Runs `submitEdit`, and restarts after the edit's commit but before its row is deleted. */
  async restartBeforeDequeue(submitEdit) {
    const removeItem = jest.fn(() => createDeferred().promise);
    this.outboxStorage.removeItem = removeItem;
    await submitEdit();
    await this.waitUntil(() => removeItem.mock.calls.length > 0);
    await this.restart();
  }

  disconnect() {
    return this.setConnected(false);
  }

  connect() {
    return this.setConnected(true);
  }

  /** Calls `reconnect`, as the app does when the network state changes. */
  async setConnected(isConnected) {
    this.isConnected = isConnected;
    this.updateProxies();
    await this.sync.reconnect();
    await this.waitForConnectionState();
  }

  updateProxies() {
    for (const proxy of Object.values(this.client.proxies)) {
      if (this.isConnected) proxy.unblock();
      else proxy.block();
    }
  }

  waitForConnectionState() {
    return this.waitUntil(() => {
      const { isOffline, hasSyncedMemberships } = this.sync.connectionStore.getState();
      return this.isConnected ? hasSyncedMemberships && !isOffline : isOffline;
    });
  }

  getOutboxEntries() {
    return this.sync.outbox.store.getState().entries;
  }

  /** Resolves once every edit has been committed or refused. */
  waitForOutbox() {
    return this.waitUntil(() => this.getOutboxEntries().every((entry) => entry.refusal));
  }

  getQueryState(spec) {
    return this.sync.liveQueries.store.getState()[getQueryKey(spec)];
  }

  /** Returns the records that a screen shows, pending edits included. */
  getRecords(spec) {
    const edits = selectPendingEdits(this.getOutboxEntries(), spec.collection);
    return applyPendingEdits(this.getQueryState(spec)?.records ?? [], spec, edits);
  }

  /** Reconnects only a stream that has failed, so a listener that misses an update times out. */
  waitUntil(getValue) {
    return waitWithRecovery(getValue, this.sync.reconnectIfOffline);
  }

  /** For a commit that can overlap the start of this device's listeners. */
  waitForSnapshot(getValue) {
    return waitWithRecovery(getValue, this.sync.reconnect);
  }

  /** Resolves to the record of `spec` named `name` once a server snapshot includes it. */
  waitForRecord(spec, name) {
    return this.waitForSnapshot(() =>
      this.getQueryState(spec)?.records?.find((item) => item.name === name),
    );
  }
}
