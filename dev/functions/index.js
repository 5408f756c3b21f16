import { defineFunctions } from 'arcbook-functions/defineFunctions.js';
import { createRecordingPushGateway } from '../push/recordingPushGateway.js';

export const arcbook = defineFunctions({ createPushGateway: createRecordingPushGateway });
