import { configureStore, type Store } from "@reduxjs/toolkit";
import { persistStore, type Persistor } from "redux-persist";
import { baseApi } from "../services/data/baseApi";
import { createHttpClient } from "../services/data/httpClient";
import type { AppDependencies } from "../types/dependencies";
import { clearSignIn } from "./authActions";
import { setOnline } from "./connectionActions";
import { clockOffsetMeasured } from "./connectionSlice";
import { createRootReducer } from "./rootReducer";
import type { AppDispatch, AppState, Services } from "./types";

type AppStore = Store<AppState> & { dispatch: AppDispatch };

export function createStore({
  apiUrl,
  tokenStorage,
  cardReader,
}: AppDependencies): {
  store: AppStore;
  persistor: Persistor;
} {
  const services: Services = {
    httpClient: createHttpClient({
      apiUrl,
      tokenStorage,
      onReachabilityChange: (isReachable) =>
        store.dispatch(setOnline(isReachable)),
      onAccessLost: (error) => store.dispatch(clearSignIn(error.message)),
      onClockOffset: (offsetMs) =>
        store.dispatch(clockOffsetMeasured(offsetMs)),
    }),
    cardReader,
  };
  const store: AppStore = configureStore({
    reducer: createRootReducer(),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks traverse the whole read cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
  return { store, persistor: persistStore(store) };
}
