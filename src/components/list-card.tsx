import { Children, Fragment } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './card';
import { Divider } from './divider';

/** A card of rows with dividers between them. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
