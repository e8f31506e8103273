import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {ErrorNotice} from './ErrorNotice';
import {ListSkeleton} from './ListSkeleton';
import {SPACING} from '../constants/theme';

interface ListFallbackProps {
  isLoading: boolean;
  errorMessage?: string;
  onRetry: () => void;
  /** The notice for a list that loaded with no rows. */
  children: ReactNode;
}

export function ListFallback({isLoading, errorMessage, onRetry, children}: ListFallbackProps) {
  if (isLoading) {
    return (
      <View style={styles.skeleton}>
        <ListSkeleton />
      </View>
    );
  }
  return errorMessage ? <ErrorNotice message={errorMessage} onRetry={onRetry} /> : children;
}

const styles = StyleSheet.create({
  skeleton: {paddingTop: SPACING.lg},
});
