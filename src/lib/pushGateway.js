/**
 * The device half of the PushGateway interface; functions/push/notifyCoaches.js has `send`.
 * `registerDevice` asks for notification permission only while it is undetermined, tells the push
 * vendor which coach uses this device, and resolves to the device token, or to null when denied.
 *
 * @typedef {{registerDevice: (coachId: string) => Promise<string | null>}} PushGateway
 */

/**
 * Resolves to whether this device can receive pushes.
 *
 * @param {PushGateway} pushGateway
 */
export async function registerForPush(pushGateway, coachId) {
  try {
    return (await pushGateway.registerDevice(coachId)) !== null;
  } catch (error) {
    console.warn(`Push registration failed: coachId=${coachId}`, error);
    return false;
  }
}
