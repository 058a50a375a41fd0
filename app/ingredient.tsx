import { useLocalSearchParams } from 'expo-router';
import { EntryFacts } from '@/components/ingredient/EntryFacts';
import { ItemVerdict } from '@/components/ingredient/ItemVerdict';
import { OnTheLabel } from '@/components/ingredient/OnTheLabel';
import { ScanUnavailable } from '@/components/result/ScanUnavailable';
import { printedName } from '@/components/result/wording';
import { Screen } from '@/components/ui/Screen';
import { findIngredient } from '@/dictionary';
import { useShownScan } from '@/hooks/useShownScan';

export default function IngredientRoute() {
  const params = useLocalSearchParams<{ scan?: string; item?: string }>();
  const shown = useShownScan(params.scan ?? '');
  if (shown.status !== 'ready') return <ScanUnavailable state={shown} />;

  const item = shown.scan.reading.items[Number(params.item)];
  if (!item) return <ScanUnavailable state={{ status: 'missing' }} />;

  const ingredient = item.ingredientId ? findIngredient(item.ingredientId) : undefined;
  return (
    <Screen leave="back">
      <ItemVerdict item={item} printed={printedName(shown.scan, item)} ingredient={ingredient} />
      {ingredient && <EntryFacts ingredient={ingredient} language={item.language} />}
      <OnTheLabel {...shown} item={item} />
    </Screen>
  );
}
