import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import type { KeyValueStorage } from '../platform/storage';
import { preferencesSchema, preferencesSlice } from './preferencesSlice';

export function createAppStore(storage: KeyValueStorage) {
  const preferences = persistReducer(
    {
      key: 'preferences',
      version: 1,
      storage,
      // Without a timeout, slow storage cannot cause the defaults to overwrite the stored values.
      timeout: 0,
      migrate: async state => state && { ...state, ...preferencesSchema.parse(state) },
    },
    preferencesSlice.reducer,
  );
  const store = configureStore({
    reducer: { preferences },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
  });
  return { store, persistor: persistStore(store) };
}

export type StoreState = ReturnType<ReturnType<typeof createAppStore>['store']['getState']>;
