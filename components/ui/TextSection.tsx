import { Card } from './Card';
import { Text } from './Text';

/** One headed paragraph of a page of prose. */
export function TextSection({ title, body }: { title: string; body: string }) {
  return (
    <Card className="gap-1 p-4">
      <Text role="heading" aria-level={2} variant="strong">
        {title}
      </Text>
      <Text color="muted">{body}</Text>
    </Card>
  );
}
