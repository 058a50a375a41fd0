import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Message, type MessageProps } from './Message';
import { Overlay } from './Overlay';

interface Props extends PropsWithChildren<MessageProps> {
  onClose: () => void;
}

/** Open for as long as it is rendered. Its children are the fields and buttons under the message. */
export function BottomSheet({ onClose, children, ...message }: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={message.title} position="bottom" onClose={onClose}>
      <View className="shrink rounded-t-[32px] bg-card pt-3" style={{ paddingBottom: bottom }}>
        <View className="h-1.5 w-12 self-center rounded-full bg-line" />
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 px-6 pb-4 pt-5">
          <Message {...message} />
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}
