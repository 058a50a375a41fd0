import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LabelItem } from '@/label/types';
import type { Size } from '@/services/photos/types';
import { frameAround } from '../photo/framing';
import { MarkedPhoto } from '../photo/MarkedPhoto';
import { useFramedPhoto } from '../photo/useFramedPhoto';

/** A close-up of the item on the pack, for checking what was read against what is printed. */
export function LabelExcerpt({ uri, photo, item }: { uri: string; photo: Size; item: LabelItem }) {
  const { t } = useTranslation();
  const { view, placement, onLayout } = useFramedPhoto(photo, frameAround([item], photo), {
    min: 96,
    max: 160,
  });
  return (
    <View accessible role="img" aria-label={t('ingredient.excerpt')} onLayout={onLayout}>
      <MarkedPhoto uri={uri} items={[item]} view={view} placement={placement} />
    </View>
  );
}
