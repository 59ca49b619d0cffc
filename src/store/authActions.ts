import { convertToApiError } from "../services/data/apiError";
import {
  generatedApi,
  type OwnProfileResponse,
} from "../services/data/generatedApi";
import type { Tokens } from "../types/dependencies";
import { signedIn, signedOut } from "./authSlice";
import type { AppThunk } from "./types";

/** Replaces the current sign-in with `tokens`. Rejects, signed out, if the profile fails to load. */
export function completeSignIn(tokens: Tokens): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
    await dispatch(signOut());
    await httpClient.tokenManager.setTokens(tokens);
    try {
      const profile = await httpClient.sendRequest<OwnProfileResponse>({
        url: "/me",
      });
      // useProfileSync clears the read cache only if React has rendered the signed-out state.
      dispatch(generatedApi.util.resetApiState());
      dispatch(signedIn(profile));
    } catch (error) {
      await dispatch(clearSignIn(convertToApiError(error).message));
      throw error;
    }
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
