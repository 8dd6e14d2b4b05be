import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';
import { ThemedText } from './ThemedText';

interface MenuGroupProps {
  title?: string;
  children: ReactNode;
}

/** Separates its rows with hairlines. */
export function MenuGroup({ title, children }: MenuGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title !== undefined && (
        <ThemedText variant="detailStrong" color="foregroundMuted" role="heading" className="pb-1">
          {title}
        </ThemedText>
      )}
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
