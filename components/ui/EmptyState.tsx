import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Message, type MessageProps } from './Message';

/** Fills the free space with a message. Its children are the buttons that say what to do next. */
export function EmptyState({ children, ...message }: PropsWithChildren<MessageProps>) {
  return (
    <View className="w-full max-w-sm grow justify-center gap-2 self-center px-6 py-10">
      <Message {...message} />
      {children}
    </View>
  );
}
