import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { RowGroup } from './RowGroup';
import { SectionLabel } from './SectionLabel';

/** A labelled card of rows. */
export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View>
      <SectionLabel>{title}</SectionLabel>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}
