import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Ingredient } from '@/dictionary/types';
import type { LabelItem } from '@/label/types';
import { capitalised, reasonText } from '../result/wording';
import { StatusChip } from '../ui/StatusChip';
import { STATUS_LOOK } from '../ui/statusLook';
import { Text } from '../ui/Text';

interface Props {
  item: LabelItem;
  printed: string;
  ingredient?: Ingredient;
}

/** The colour that the item has on this label, which its wording can make differ from its entry's. */
export function ItemVerdict({ item, printed, ingredient }: Props) {
  const { t } = useTranslation();
  const { status, reasons } = item;
  return (
    <View className="gap-2">
      <Text role="heading" variant="title">
        {ingredient && status !== 'unknown' ? capitalised(ingredient.name) : printed}
      </Text>
      <StatusChip {...STATUS_LOOK[status]} label={t(`common.status.${status}`)} />
      <Text color="muted">
        {[
          ...reasons.map((reason) => `${reasonText(t, reason, item)}.`),
          t(`ingredient.meaning.${status}`),
        ].join(' ')}
      </Text>
    </View>
  );
}
