import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook } from '@/theme';

import { Card } from './Card';

/** A card of rows, with a divider between its direct children. Null children are skipped. */
export function ListGroup({ children, ...props }: ViewProps): ReactNode {
  return (
    <Card isPadded={false} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** The inset line between two rows. */
export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
}));
