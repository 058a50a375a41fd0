import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { Tint } from '@/config/theme';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  icon: IconName;
  tint: Tint;
  title: string;
  message: string;
}

/** Something to know about a result. Its children are the buttons that act on it. */
export function NoticeCard({ icon, tint, title, message, children }: Props) {
  return (
    <Card className="gap-3 p-4">
      <View accessible className="flex-row gap-3">
        <IconTile icon={icon} tint={tint} />
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          <Text variant="note" color="muted">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
