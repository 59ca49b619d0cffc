import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { baseApi } from "../services/data/baseApi";

export const { onOnline, onOffline, onFocus, onFocusLost } =
  baseApi.internalActions;

/** Follows RTK Query's own actions, which also refetch the active queries. */
export const connectionSlice = createSlice({
  name: "connection",
  initialState: { isOnline: true, isForeground: true, clockOffsetMs: 0 },
  reducers: {
    clockOffsetMeasured(state, action: PayloadAction<number>) {
      state.clockOffsetMs = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(onOnline, (state) => ({ ...state, isOnline: true }))
      .addCase(onOffline, (state) => ({ ...state, isOnline: false }))
      .addCase(onFocus, (state) => ({ ...state, isForeground: true }))
      .addCase(onFocusLost, (state) => ({ ...state, isForeground: false }));
  },
});

export const { clockOffsetMeasured } = connectionSlice.actions;
