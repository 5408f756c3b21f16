import { isThreePointZone } from 'arcbook-functions/domain/enums.js';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { addDoc, collection } from 'firebase/firestore';
import { auth } from '../emulators/admin.js';
import { connectClient } from '../emulators/client.js';
import { TEST_PASSWORD } from '../testLogins.js';
import { waitForVerdict } from './verdicts.js';

/** Signs in as `player` with the client SDK. Returns {writeResult, sendResult, close}. */
export async function openPlayerSession(player) {
  const { email } = await auth.getUser(player.id);
  const client = connectClient();
  await signInWithEmailAndPassword(client.auth, email, TEST_PASSWORD);

  /** Resolves to the document's id. playerId, isThree and recordedAt have defaults. */
  async function writeResult(fields) {
    const { id } = await addDoc(collection(client.db, 'shotResults'), {
      playerId: player.id,
      isThree: isThreePointZone(fields.zone),
      recordedAt: new Date(),
      ...fields,
    });
    return id;
  }

  /** Writes a result and resolves to its verdict. */
  async function sendResult(fields) {
    try {
      return await waitForVerdict(await writeResult(fields));
    } catch (error) {
      if (error.code === 'permission-denied') return 'rejected: permission-denied';
      throw error;
    }
  }

  return { writeResult, sendResult, close: client.dispose };
}
