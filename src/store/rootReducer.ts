import AsyncStorage from "@react-native-async-storage/async-storage";
import { combineReducers } from "@reduxjs/toolkit";
import { createTransform, persistReducer } from "redux-persist";
import { authSlice } from "./authSlice";
import { connectionSlice } from "./connectionSlice";
import { preferencesSlice } from "./preferencesSlice";
import {
  reduceWithoutEviction,
  selectPersistedQueries,
  type ApiState,
} from "./readCache";
import { registerSlice } from "./registerSlice";
import { saleQueueSlice } from "./saleQueueSlice";

// With a timeout, redux-persist would overwrite state that a slow device has not read yet.
const persistOptions = { storage: AsyncStorage, version: 1, timeout: 0 };

const READ_CACHE_THROTTLE_MS = 500;

/** A persisted reducer holds state of its own, so each store needs a new one. */
export function createRootReducer() {
  return combineReducers({
    api: persistReducer<ApiState>(
      {
        ...persistOptions,
        key: "readCache",
        whitelist: ["queries"],
        transforms: [createTransform(selectPersistedQueries, null)],
        throttle: READ_CACHE_THROTTLE_MS,
      },
      reduceWithoutEviction,
    ),
    auth: persistReducer(
      { ...persistOptions, key: "auth", whitelist: ["profile"] },
      authSlice.reducer,
    ),
    preferences: persistReducer(
      { ...persistOptions, key: "preferences" },
      preferencesSlice.reducer,
    ),
    register: persistReducer(
      { ...persistOptions, key: "register" },
      registerSlice.reducer,
    ),
    connection: persistReducer(
      { ...persistOptions, key: "connection", whitelist: ["clockOffsetMs"] },
      connectionSlice.reducer,
    ),
    // Has its own storage, because redux-persist does not report a failed write.
    saleQueue: saleQueueSlice.reducer,
  });
}
