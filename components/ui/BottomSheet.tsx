import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Message, type MessageProps } from './Message';
import { Overlay } from './Overlay';
import { BAR_GROWTH, TextGrowth } from './TextGrowth';

interface Props extends PropsWithChildren<MessageProps> {
  onClose: () => void;
  /** Buttons that stay in view under content that scrolls. */
  footer?: ReactNode;
}

/** Open for as long as it is rendered. Its children are the fields and buttons under the message. */
export function BottomSheet({ onClose, footer, children, ...message }: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={message.title} position="bottom" onClose={onClose}>
      <View className="shrink rounded-t-[32px] bg-card pt-3" style={{ paddingBottom: bottom }}>
        <View className="h-1.5 w-12 self-center rounded-full bg-line" />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-5 py-4"
          tabIndex={footer ? 0 : undefined}
        >
          <Message {...message} />
          {children}
        </ScrollView>
        {footer ? (
          <View className="gap-2 border-t border-line px-5 pb-2 pt-3">
            <TextGrowth value={BAR_GROWTH}>{footer}</TextGrowth>
          </View>
        ) : null}
      </View>
    </Overlay>
  );
}
