import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '../ui/EmptyState';
import type { MessageProps } from '../ui/Message';

export function Panel(props: PropsWithChildren<MessageProps>) {
  return (
    <ScrollView contentContainerClassName="grow" tabIndex={0}>
      <EmptyState {...props} />
    </ScrollView>
  );
}
