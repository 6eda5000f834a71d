import { createMemoryStorage, openDevice, postSync, rejectAsOffline } from "./device";

/** Writes one key at a time. Once `process.remainingWrites` is used up, the process is dead. */
function createKillableStorage(storage, process) {
  function countWrite() {
    process.remainingWrites -= 1;
    if (process.remainingWrites < 0) throw new Error("The process was killed.");
  }
  return {
    ...storage,
    async multiSet(entries) {
      for (const [key, value] of entries) {
        countWrite();
        await storage.setItem(key, value);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        countWrite();
        await storage.removeItem(key);
      }
    },
  };
}

/** A device with its own clock offset, an unreliable network and a process that can be killed. */
export async function createSimulatedPhone(server, user, clockOffsetMs) {
  const storage = createMemoryStorage();
  const sentRequests = [];
  const deliveredEdits = [];
  let process;
  let networkFault = "none";

  function deliverRequest(request) {
    deliveredEdits.push(...request.edits);
    return postSync(user, request);
  }

  async function sendRequest(request) {
    if (phone.isKilled()) return rejectAsOffline();
    sentRequests.push(request);
    if (networkFault === "lostRequest") return rejectAsOffline();
    const copies = networkFault === "duplicate" ? [request, request] : [request];
    const replies = await Promise.all(copies.map(deliverRequest));
    return networkFault === "lostReply" ? rejectAsOffline() : replies.at(-1);
  }

  const phone = {
    storage,
    deliveredEdits,
    device: undefined,
    isKilled: () => process.remainingWrites < 0,
    scheduleKill: (writeCount) => void (process.remainingWrites = writeCount),
    shiftClock: (shiftMs) => void (clockOffsetMs += shiftMs),

    async restart() {
      process = { remainingWrites: Infinity };
      phone.device = await openDevice(user, {
        storage: createKillableStorage(storage, process),
        now: () => server.clock.now().getTime() + clockOffsetMs,
        sendRequest,
      });
    },

    /** Rethrows only an error status from the server. */
    async sync(fault = "none") {
      networkFault = fault;
      await phone.device.flush().catch((error) => {
        if (error.status) throw error;
      });
    },

    async redeliverRequest(index) {
      if (sentRequests.length > 0) await deliverRequest(sentRequests[index % sentRequests.length]);
    },
  };
  await phone.restart();
  return phone;
}
