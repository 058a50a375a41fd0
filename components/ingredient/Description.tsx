import type { IngredientDetails } from '@/dictionary/types';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function Description({ details }: { details: IngredientDetails }) {
  return (
    <Card className="gap-3 p-4">
      <Text testID="description" selectable>
        {details.longDesc}
      </Text>
    </Card>
  );
}
