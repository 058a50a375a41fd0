/** A Pressable can always take the focus, and a dialog would give it to this before its own content. */
export function Scrim({ onPress }: { onPress: () => void }) {
  return <div onClick={onPress} className="absolute inset-0 bg-scrim" />;
}
