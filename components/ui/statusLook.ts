import type { Tint } from '@/config/theme';
import type { Rating, Status } from '@/label/types';
import type { IconName } from './Icon';

export interface Look {
  tint: Tint;
  icon: IconName;
}

/** Each colour has an icon of its own, so that colour is never the only signal. */
export const STATUS_LOOK: Record<Status, Look> = {
  red: { tint: 'red', icon: 'x-circle' },
  orange: { tint: 'orange', icon: 'alert-triangle' },
  green: { tint: 'green', icon: 'check-circle' },
  unknown: { tint: 'grey', icon: 'help-circle' },
};

export const RATING_LOOK: Record<Rating, Look> = {
  not_vegan: STATUS_LOOK.red,
  possibly: STATUS_LOOK.orange,
  vegan: STATUS_LOOK.green,
  unknown: STATUS_LOOK.unknown,
};
