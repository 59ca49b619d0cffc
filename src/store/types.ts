import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from "@reduxjs/toolkit";
import type { HttpClient } from "../services/data/httpClient";
import type { CardReader } from "../types/dependencies";
import type { createRootReducer } from "./rootReducer";

/** The extra argument of every thunk. */
export type Services = { httpClient: HttpClient; cardReader: CardReader };

export type AppState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<AppState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  AppState,
  Services,
  UnknownAction
>;
