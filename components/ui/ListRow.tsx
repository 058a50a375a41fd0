import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Tint } from '@/config/theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

const ROW = 'min-h-[56px] flex-row items-center gap-3 px-4 py-3';

interface Props {
  label: string;
  note?: string;
  icon?: IconName;
  tint?: Tint;
  /** Grey text at the row's end. */
  value?: string;
  /** Takes the chevron's place: a switch, a tick. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ label, note, icon, tint, value, trailing, onPress }: Props) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tint={tint} />}
      <View className="shrink grow">
        <Text className="font-medium">{label}</Text>
        {note ? (
          <Text variant="note" color="muted">
            {note}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="muted" className="max-w-[60%] text-right">
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && <Icon name="chevron-right" color="muted" />)}
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={`${ROW} active:bg-sunken`}>
      {content}
    </Pressable>
  );
}
