import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import {
  generatedApi,
  type OwnProfileResponse,
} from "../services/data/generatedApi";

type AuthState = {
  /** Null while signed out. */
  profile: OwnProfileResponse | null;
  /** Why the server ended the last sign-in. */
  signOutMessage: string | null;
};

const initialState: AuthState = { profile: null, signOutMessage: null };

export const authSlice = createSlice({
  name: "auth",
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<OwnProfileResponse>) => ({
      profile: action.payload,
      signOutMessage: null,
    }),
    signedOut: (_state, action: PayloadAction<string | null>) => ({
      profile: null,
      signOutMessage: action.payload,
    }),
  },
  extraReducers: (builder) => {
    builder.addMatcher(
      generatedApi.endpoints.getOwnProfile.matchFulfilled,
      (state, { payload }) => {
        if (state.profile?.id === payload.id) {
          state.profile = payload;
        }
      },
    );
  },
});

export const { signedIn, signedOut } = authSlice.actions;
