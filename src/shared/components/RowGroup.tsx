import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from './Card';
import {Divider} from './Divider';

interface RowGroupProps {
  children: ReactNode;
}

/** A card with a divider between its children. In a virtualized list, use `CardListItem`. */
export function RowGroup({children}: RowGroupProps) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider isInset />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, overflow: 'hidden'},
});
