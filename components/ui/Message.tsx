import { View } from 'react-native';
import type { Tint } from '@/config/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface MessageProps {
  title: string;
  message?: string;
  icon?: IconName;
  tint?: Tint;
}

/** A round icon, a title and a line of explanation, centred. */
export function Message({ title, message, icon, tint }: MessageProps) {
  return (
    // A dialog opens with the focus here, rather than on a button that may delete something.
    <View tabIndex={-1} className="items-center gap-2 pb-3">
      {icon && <IconTile icon={icon} tint={tint} large />}
      <Text role="heading" aria-level={2} variant="heading" className={`text-center ${icon ? 'pt-2' : ''}`}>
        {title}
      </Text>
      {message ? (
        <Text color="muted" className="text-center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}
