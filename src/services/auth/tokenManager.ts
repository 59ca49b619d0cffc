import type { Tokens, TokenStorage } from "../../types/dependencies";
import type { ApiError } from "../data/apiError";

export type TokenManager = {
  /** Rejects with SIGNED_OUT_ERROR when there are no tokens. */
  getTokens: () => Promise<Tokens>;
  setTokens: (tokens: Tokens | null) => Promise<void>;
  /** Replaces `staleTokens`. Concurrent and late callers share one refresh request. */
  refreshTokens: (staleTokens: Tokens) => Promise<Tokens>;
  /** Changes with each sign-in and sign-out, but not with a refresh. */
  getSignInVersion: () => number;
};

const SIGNED_OUT_ERROR: ApiError = {
  status: 401,
  code: "invalid_token",
  message: "Your sign-in has expired. Sign in again.",
};

export function createTokenManager(
  storage: TokenStorage,
  requestTokens: (refreshToken: string) => Promise<Tokens>,
): TokenManager {
  // Undefined until the storage has been read successfully.
  let currentTokens: Tokens | null | undefined;
  let signInVersion = 0;
  const refreshesByStaleTokens = new WeakMap<Tokens, Promise<Tokens>>();

  async function getTokens(): Promise<Tokens> {
    if (currentTokens === undefined) {
      const storedTokens = await storage.readTokens();
      currentTokens =
        currentTokens === undefined ? storedTokens : currentTokens;
    }
    if (!currentTokens) {
      throw SIGNED_OUT_ERROR;
    }
    return currentTokens;
  }

  async function storeTokens(tokens: Tokens | null): Promise<void> {
    currentTokens = tokens;
    // If the storage fails, the value in memory serves until the app closes.
    await Promise.allSettled([
      tokens ? storage.writeTokens(tokens) : storage.clearTokens(),
    ]);
  }

  async function rotateTokens(staleTokens: Tokens): Promise<Tokens> {
    try {
      const tokens = await requestTokens(staleTokens.refreshToken);
      if (currentTokens === staleTokens) {
        await storeTokens(tokens);
      }
      return tokens;
    } catch (error) {
      refreshesByStaleTokens.delete(staleTokens);
      throw error;
    }
  }

  return {
    getTokens,
    setTokens(tokens) {
      signInVersion += 1;
      return storeTokens(tokens);
    },
    refreshTokens(staleTokens) {
      const refresh =
        refreshesByStaleTokens.get(staleTokens) ?? rotateTokens(staleTokens);
      refreshesByStaleTokens.set(staleTokens, refresh);
      return refresh;
    },
    getSignInVersion: () => signInVersion,
  };
}
