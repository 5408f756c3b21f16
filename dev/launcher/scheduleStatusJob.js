import { runStatusJob } from 'arcbook-functions/jobs/statusJob.js';
import { db } from '../emulators/admin.js';
import { createRecordingPushGateway } from '../push/recordingPushGateway.js';
import { repeatTask } from './repeatTask.js';

/** Stands in for Cloud Scheduler: the Functions emulator does not fire scheduled functions. */
export function scheduleStatusJob(lifecycle) {
  const pushGateway = createRecordingPushGateway(db);
  repeatTask(lifecycle, {
    name: 'The status job',
    intervalMs: 60_000,
    task: () => runStatusJob({ db, pushGateway }),
  });
}
