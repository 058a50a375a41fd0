import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const COLUMN = 'w-full max-w-2xl self-center';
const GUTTER = 16;

interface Props extends PropsWithChildren<ScreenHeaderProps> {
  /** False when the content scrolls by itself, as a long list does. It then gets no gutters. */
  scroll?: boolean;
  /** Stays at the bottom, clear of the home bar. */
  footer?: ReactNode;
}

export function Screen({ scroll = true, footer, children, ...header }: Props) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <View className={COLUMN}>
        <ScreenHeader {...header} />
      </View>
      {scroll ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow" tabIndex={0}>
          <View
            className={`${COLUMN} grow gap-4 px-4 pt-1`}
            style={{ paddingBottom: footer ? GUTTER : bottom + 2 * GUTTER }}
          >
            {children}
          </View>
        </ScrollView>
      ) : (
        <View className={`${COLUMN} flex-1`}>{children}</View>
      )}
      {footer ? (
        <View className="border-t border-line bg-card" style={{ paddingBottom: bottom }}>
          <View className={`${COLUMN} gap-2 px-4 py-3`}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}
