import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { STATUSES } from '@/label/types';
import type { Scan } from '@/services/storage/types';
import { Entrance } from '../ui/Entrance';
import { RowGroup } from '../ui/RowGroup';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';
import { IngredientRow } from './IngredientRow';

/** The items by colour: red, orange, green, then grey. */
export function IngredientGroups({ scan, onOpenItem }: { scan: Scan; onOpenItem(index: number): void }) {
  const { t } = useTranslation();
  const { items, counts } = scan.reading;
  return STATUSES.filter((status) => counts[status] > 0).map((status, order) => (
    <Entrance key={status} order={order + 2}>
      <View testID={`group:${status}`}>
        <SectionLabel>{`${t(`common.status.${status}`)} · ${counts[status]}`}</SectionLabel>
        <RowGroup>
          {items.map(
            (item, index) =>
              item.status === status && (
                <IngredientRow key={index} scan={scan} item={item} onPress={() => onOpenItem(index)} />
              ),
          )}
        </RowGroup>
        {status === 'unknown' && (
          <Text variant="note" color="muted" className="px-4 pt-2">
            {t('result.correctHint')}
          </Text>
        )}
      </View>
    </Entrance>
  ));
}
