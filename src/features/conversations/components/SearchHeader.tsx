import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {SearchField} from '@shared/components/SearchField';
import {StackHeader} from '@shared/components/StackHeader';
import {SPACING} from '@shared/constants/theme';
import {createStylesHook} from '@shared/hooks/createStylesHook';

interface SearchHeaderProps {
  title: string;
  searchLabel: string;
  query: string;
  onQueryChange: (query: string) => void;
  /** Shown under the search field. */
  children?: ReactNode;
}

export function SearchHeader({
  title,
  searchLabel,
  query,
  onQueryChange,
  children,
}: SearchHeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <>
      <StackHeader title={title} onBack={navigation.goBack} />
      <View style={styles.search}>
        <SearchField label={searchLabel} value={query} onChangeText={onQueryChange} />
      </View>
      {children}
    </>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  search: {
    // Covers the header's bottom border, so that both form one surface.
    marginTop: -1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
