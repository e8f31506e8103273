import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type {HttpClient, ServerAccess} from '@core/api/createHttpClient';
import type {DeviceServices} from '@core/device/DeviceServices';
import type {RealtimeClient} from '@core/realtime/createRealtimeClient';

import type {createRootReducer} from './createRootReducer';

/** The extra argument of thunks and listeners. */
export interface StoreDependencies {
  services: DeviceServices;
  serverAccess: ServerAccess;
  httpClient: HttpClient;
  realtime: RealtimeClient;
  /** The runs of `coalesceSync`, by key. */
  runningSyncs: Map<string, Promise<void>>;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreDependencies>;
