import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type Appearance = "system" | "light" | "dark";

const initialState: { appearance: Appearance } = { appearance: "system" };

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    appearanceSelected(state, action: PayloadAction<Appearance>) {
      state.appearance = action.payload;
    },
  },
});

export const { appearanceSelected } = preferencesSlice.actions;
