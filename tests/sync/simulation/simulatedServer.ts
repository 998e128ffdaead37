/** Firestore's behaviour as the protocol relies on it, with every step left to the caller. */
export function createSimulatedServer() {
  const documents = new Map();
  const snapshotQueues = new Set<unknown[][]>();

  return {
    documents,
    /** The queue gets the current documents, then one snapshot for each later write. */
    openSnapshotQueue() {
      const queue = [[...documents].map(([documentId, data]) => ({ documentId, data }))];
      snapshotQueues.add(queue);
      return queue;
    },
    closeSnapshotQueue: (queue) => snapshotQueues.delete(queue),
    /** The returned function commits unless the document changed after this read. */
    beginTransaction(documentId, plan) {
      const readData = documents.get(documentId);
      const result = plan(readData);
      function commit() {
        if (documents.get(documentId) !== readData) return false;
        if (!result.write) return true;
        documents.set(documentId, result.write);
        for (const queue of snapshotQueues) queue.push([{ documentId, data: result.write }]);
        return true;
      }
      return { result, commit };
    },
  };
}
