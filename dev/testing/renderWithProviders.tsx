import {createNavigationContainerRef, NavigationContainer} from '@react-navigation/native';
import {act, render} from '@testing-library/react-native';
import type {ReactElement} from 'react';

import {RootNavigator} from '@navigation/RootNavigator';
import type {RootStackParamList} from '@navigation/types';

import {AppProviders} from '../../src/AppProviders';
import {createTestStore, type TestStoreOptions} from './createTestStore';

export async function renderWithProviders(element: ReactElement, options?: TestStoreOptions) {
  const context = await createTestStore(options);
  const navigation = createNavigationContainerRef<RootStackParamList>();
  render(
    <AppProviders services={context.services} store={context.store}>
      <NavigationContainer ref={navigation}>{element}</NavigationContainer>
    </AppProviders>,
  );
  return {...context, navigation};
}

/** Renders the app's navigator and opens one of its screens. */
export async function renderScreen<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
  options?: TestStoreOptions,
) {
  const context = await renderWithProviders(<RootNavigator />, options);
  await act(async () => context.navigation.dispatch({type: 'NAVIGATE', payload: {name, params}}));
  return context;
}
