import {
  generatedApi,
  type OwnProfileResponse,
} from "../services/data/generatedApi";
import type { Tokens } from "../types/dependencies";
import { signedIn, signedOut } from "./authSlice";
import type { AppThunk } from "./types";

/** Stores `tokens` and loads the profile. Rejects if the account has no staff access. */
export function completeSignIn(tokens: Tokens): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
    await dispatch(clearSignIn(null));
    await httpClient.tokenManager.setTokens(tokens);
    dispatch(
      signedIn(
        await httpClient.sendRequest<OwnProfileResponse>({ url: "/me" }),
      ),
    );
  };
}

/** Removes the tokens and the profile. The sign-in screen shows `message`. */
export function clearSignIn(message: string | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
    dispatch(signedOut(message));
    await httpClient.tokenManager.setTokens(null);
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
    const tokens = await httpClient.tokenManager.getTokens().catch(() => null);
    await dispatch(clearSignIn(null));
    if (tokens) {
      // Not awaited: signing out also works offline.
      const refreshTokenRequest = { refreshToken: tokens.refreshToken };
      dispatch(
        generatedApi.endpoints.revokeSignIn.initiate(
          { refreshTokenRequest },
          { track: false },
        ),
      );
    }
  };
}
