import { createQueue, joinedWhileRunning } from '../queue';
import type { SettingsStore } from '../settings';
import type { Entitlement } from '../subscription/types';
import { takeReturnedCredential } from './authorize';
import { findBackend } from './backend';
import { tokenStore } from './token-store';
import { RefusedError, type Backend, type Credential, type Notice, type SessionState } from './types';

/** Resolves to the user's id, or to null when there is nobody to sign in. */
type Connect = (backend: Backend) => Promise<string | null>;

export function createSessionService(settings: SettingsStore) {
  const listeners = new Set<() => void>();
  // One change at a time, so that writes arrive in order and never land on another user's account.
  const inTurn = createQueue();
  let backend: Backend | null = null;
  let state: SessionState = { status: 'off' };
  let mirrored: string | undefined;

  function show(next: SessionState) {
    state = next;
    listeners.forEach((listener) => listener());
  }

  async function settle(userId: string | null, notice?: Notice) {
    mirrored = undefined;
    show({ status: userId ? 'signedIn' : 'signedOut', notice });
    // Only a note of who is signed in: the session does not depend on it.
    const stored = await settings.read().catch(() => undefined);
    if (stored?.userId !== userId) await settings.update({ userId }).catch(() => {});
  }

  async function connect(attempt: Connect, refused: Notice, failed: Notice) {
    if (!backend) return;
    show({ status: 'connecting' });
    try {
      await settle(await attempt(backend));
    } catch (error) {
      await settle(null, error instanceof RefusedError ? refused : failed);
    }
  }

  function signInWith(obtain: (backend: Backend) => Promise<Credential | null>) {
    const attempt: Connect = async (server) => {
      const credential = await obtain(server);
      if (!credential) return null;
      const { token, userId } = await server.openSession(credential);
      await tokenStore.write(token);
      return userId;
    };
    return connect(attempt, 'refused', 'unreachable');
  }

  /** The token stays whatever the answer, so the next launch tries it again. */
  const checkHeldSession: Connect = async (server) =>
    (await tokenStore.read()) ? server.checkSession() : null;

  async function forget() {
    await tokenStore.clear();
    await settle(null);
  }

  /** A 401 ends the session. Every failure still rejects. */
  async function whileSignedIn(call: (backend: Backend) => Promise<void>) {
    if (!backend || state.status !== 'signedIn') throw new RefusedError();
    try {
      await call(backend);
    } catch (error) {
      if (error instanceof RefusedError) await settle(null, 'expired');
      throw error;
    }
  }

  return {
    getState: () => state,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    /** Call at launch, and do not wait for it. Never rejects. */
    start: () =>
      inTurn(async () => {
        backend = await findBackend();
        await signInWith(async () => takeReturnedCredential());
        if (state.status === 'signedOut' && !state.notice) await connect(checkHeldSession, 'expired', 'held');
      }),

    /** Never rejects: a failure becomes the state's notice. */
    signIn: joinedWhileRunning(() => inTurn(() => signInWith((server) => server.authorize()))),

    /** Acts at once, and again after any call in flight, whose answer could sign the user back in. */
    async signOut() {
      // A browser that starts offline finds no backend, and may still hold a token.
      if (!backend) return tokenStore.clear();
      await forget();
      inTurn(forget).catch(() => {});
    },

    deleteAccount: joinedWhileRunning(() =>
      inTurn(async () => {
        await whileSignedIn((server) => server.deleteAccount());
        await forget();
      }),
    ),

    /** Never rejects. A write that fails is made again at the next call. */
    mirror: ({ isPremium, plan, source, expiresAt, checkedAt }: Entitlement) =>
      inTurn(async () => {
        const mirror = { isPremium, plan, source, expiresAt, checkedAt };
        if (JSON.stringify(mirror) === mirrored) return;
        await whileSignedIn((server) => server.writeMirror(mirror));
        mirrored = JSON.stringify(mirror);
      }).catch(() => {}),
  };
}
