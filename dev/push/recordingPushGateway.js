import { FieldValue } from 'firebase-admin/firestore';

/**
 * Server half of the PushGateway stand-in. It keeps each message in `sentMessages` and appends it
 * to the `pushes` field of its feed event, where other processes can read it.
 */
export function createRecordingPushGateway(db) {
  const sentMessages = [];
  return {
    sentMessages,
    async send(coachId, title, body, refId) {
      sentMessages.push({ coachId, title, body, refId });
      const pushes = FieldValue.arrayUnion({ coachId, title, body, sentAt: Date.now() });
      const events = await db.collection('feedEvents').where('refId', '==', refId).get();
      await Promise.all(events.docs.map((event) => event.ref.update({ pushes })));
    },
  };
}
