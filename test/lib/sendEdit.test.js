import { writeBatch } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { UserFacingError } from '../../src/lib/errors.js';
import { sendEdit } from '../../src/lib/sync/sendEdit.js';

// The emulators do not produce these errors, so the SDK is mocked.
jest.mock('firebase/auth', () => ({ getAuth: () => ({ currentUser: { uid: 'dana' } }) }));
jest.mock('firebase/firestore', () => ({ doc: jest.fn(), writeBatch: jest.fn() }));
jest.mock('firebase/functions', () => ({ httpsCallable: jest.fn() }));

const CONNECTION = { db: {}, functions: {} };
const edit = { id: 'edit-1', type: 'updateTeam', coachId: 'dana', payload: { fields: {} } };

test('a batch that fails for a reason other than the rules gets the server’s verdict', async () => {
  const commit = () => Promise.reject({ code: 'invalid-argument' });
  writeBatch.mockReturnValue({ set: jest.fn(), update: jest.fn(), commit });
  httpsCallable.mockReturnValue(() => Promise.reject({ details: { refusal: 'Enter a name.' } }));
  await expect(sendEdit(CONNECTION, { edit, isOwner: true })).rejects.toThrow(UserFacingError);
});

test('a callable error without a refusal stays retryable, whatever its code', async () => {
  const error = { code: 'functions/permission-denied' };
  httpsCallable.mockReturnValue(() => Promise.reject(error));
  await expect(sendEdit(CONNECTION, { edit, isOwner: false })).rejects.toBe(error);
});
