import { Text } from './Text';

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text role="heading" aria-level={2} variant="label" color="muted" className="px-4 pb-2 pt-2">
      {children}
    </Text>
  );
}
