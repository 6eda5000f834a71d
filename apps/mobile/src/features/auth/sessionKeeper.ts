import { type User, userSchema } from "@lamella/contract";

import { type AccountCache, openAccountCache } from "@/api/cache/accountCache";
import { queryKeys } from "@/api/queryKeys";
import { dismissToast } from "@/components/shared/toast";
import type { AppServices } from "@/services/appServices";
import { readStored } from "@/services/readStored";
import { type Session, useSessionStore } from "@/stores/sessionStore";
import type { AccountSync } from "@/sync/engine/syncEngine";

const ACCOUNT_KEY = "lamella.account.v1";

/** Just enough to choose the first screen with no network. */
const accountSchema = userSchema.pick({ id: true, onboarded: true });
type Account = Pick<User, "id" | "onboarded">;

/** Keeps the session store and the device in step. */
export interface SessionKeeper {
  restore(): Promise<void>;
  begin(token: string, user: User): Promise<void>;
  finishOnboarding(): Promise<void>;
  /** The server refused the token. The account's data waits for it to sign in again. */
  lapse(): Promise<void>;
  /** Leaves nothing of the account on the device. */
  end(): Promise<void>;
}

/** Writes are allowed to fail: on a full device the session still lasts until the app closes. */
export function createSessionKeeper(
  { storage, tokenStore }: Pick<AppServices, "storage" | "tokenStore">,
  openSync: (userId: string, cache: AccountCache) => Promise<AccountSync>,
): SessionKeeper {
  /** Outlives a lapse, so that `end` still erases the account if the sign-out request got a 401. */
  let accountStores: Pick<Session, "cache" | "sync"> | undefined;

  async function open(token: string, { id, onboarded }: Account): Promise<Session> {
    const cache = await openAccountCache(storage, id);
    accountStores = { cache, sync: await openSync(id, cache) };
    return { token, userId: id, onboarded, ...accountStores };
  }

  function remember({ id, onboarded }: Account): Promise<void> {
    return storage.setItem(ACCOUNT_KEY, JSON.stringify({ id, onboarded }));
  }

  async function leave(hasLapsed: boolean): Promise<void> {
    const stores = accountStores ? [accountStores.sync, accountStores.cache] : [];
    await Promise.allSettled([
      tokenStore.clear(),
      storage.removeItem(ACCOUNT_KEY),
      ...stores.map((store) => (hasLapsed ? store.close() : store.erase())),
    ]);
    // A 401 for a request that was in flight during sign-out is not a lapse.
    if (hasLapsed && !useSessionStore.getState().session) return;
    // A toast may name the account's data, or offer an Undo on its closed engine.
    dismissToast();
    useSessionStore.setState({ session: null, hasLapsed });
  }

  return {
    async restore() {
      const [token, account] = await Promise.all([
        tokenStore.read().catch(() => null),
        readStored(storage, ACCOUNT_KEY, accountSchema),
      ]);
      // A token alone is one that the iOS keychain kept from an earlier install.
      const session = token && account ? await open(token, account) : null;
      useSessionStore.setState({ isRestored: true, session });
    },

    async begin(token, user) {
      const session = await open(token, user);
      await Promise.allSettled([tokenStore.write(token), remember(user)]);
      session.cache.queryClient.setQueryData(queryKeys.me, user);
      useSessionStore.setState({ session, hasLapsed: false });
    },

    async finishOnboarding() {
      const { session } = useSessionStore.getState();
      if (!session) return;
      useSessionStore.setState({ session: { ...session, onboarded: true } });
      await remember({ id: session.userId, onboarded: true }).catch(() => undefined);
    },

    lapse: () => leave(true),
    end: () => leave(false),
  };
}
