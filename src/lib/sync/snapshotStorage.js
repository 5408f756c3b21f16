import { SQLiteStorage } from 'expo-sqlite/kv-store';

// AsyncStorage holds only 6 MB on Android, which the outbox must not have to share.
export const snapshotStorage = new SQLiteStorage('snapshots');
