/** Each runs `submitEdit` on an online device, and interrupts the edit's way to the server. */
export const SENDING_FAULTS = {
  restartBeforeDequeue: (device, submitEdit) => device.restartBeforeDequeue(submitEdit),

  async restartWhileSending(device, submitEdit) {
    await submitEdit();
    await device.restart();
  },

  async disconnectWhileSending(device, submitEdit) {
    await submitEdit();
    await device.disconnect();
    await device.connect();
  },

  async dropFirestoreResponse(device, submitEdit) {
    device.client.proxies.firestore.dropNextResponse();
    await submitEdit();
  },
};
