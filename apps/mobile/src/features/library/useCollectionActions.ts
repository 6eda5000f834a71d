import uuid from "react-native-uuid";

import { usePlanGate } from "@/features/premium/usePlanGate";
import { useSyncEngine } from "@/sync";

import { type Collection, COLLECTION_ORDER_KEY } from "./libraryRecords";

interface CollectionActions {
  /** Returns false, and opens the Paywall, if the plan allows no further collection. */
  checkCollectionLimit: () => boolean;
  /** Resolves to null if the device could not store the collection. */
  createCollection: (name: string) => Promise<Collection | null>;
  renameCollection: (collection: Collection, name: string) => Promise<boolean>;
  deleteCollection: (collectionId: string) => Promise<boolean>;
  saveCollectionOrder: (collections: Collection[]) => Promise<boolean>;
}

export function useCollectionActions(): CollectionActions {
  const engine = useSyncEngine();
  const checkPlanLimit = usePlanGate();
  return {
    checkCollectionLimit: () => checkPlanLimit("collections", engine.getRecords("collection").size),
    async createCollection(name) {
      const id = uuid.v4();
      const value = { name, createdAt: new Date().toISOString() };
      const isStored = await engine.write([{ kind: "collection", key: id, value }]);
      return isStored ? { id, ...value, pmids: [] } : null;
    },
    renameCollection: ({ id, createdAt }, name) =>
      engine.write([{ kind: "collection", key: id, value: { name, createdAt } }]),
    deleteCollection: (collectionId) =>
      engine.write([{ kind: "collection", key: collectionId, value: null }]),
    saveCollectionOrder(collections) {
      const ids = collections.map(({ id }) => id);
      return engine.write([{ kind: "collectionOrder", key: COLLECTION_ORDER_KEY, value: { ids } }]);
    },
  };
}
