import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { ANIMAL_KINDS } from '@/dictionary/types';
import { createQueue } from '../queue';

const KEY = 'settings';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

/** A damaged value is dropped, and the rest of its list stays. */
const listOf = <T extends string>(value: z.ZodType<T>) =>
  z
    .array(value.nullable().catch(null))
    .transform((values) => values.filter((kept) => kept !== null))
    .catch([]);

/** A missing or damaged field takes its default and leaves the others alone. */
const schema = z.object({
  onboardingDone: z.boolean().catch(false),
  keepPhotos: z.boolean().catch(true),
  userId: z.string().nullable().catch(null),
  theme: z.enum(THEME_CHOICES).catch('system'),
  avoidedIds: listOf(z.string()),
  avoidedKinds: listOf(z.enum(ANIMAL_KINDS)),
});

export type Settings = z.infer<typeof schema>;
/** A function sees the stored value, so that quick changes to one list do not overwrite each other. */
export type SettingsChanges = Partial<Settings> | ((stored: Settings) => Partial<Settings>);
export const DEFAULT_SETTINGS: Settings = schema.parse({});

/** Rejects when storage does, so that the defaults never stand in for choices that merely could not be read. */
async function read(): Promise<Settings> {
  const stored = await AsyncStorage.getItem(KEY);
  try {
    return schema.parse(JSON.parse(stored ?? '{}'));
  } catch {
    return DEFAULT_SETTINGS;
  }
}

export function createSettingsStore() {
  const inTurn = createQueue();
  return {
    read: () => inTurn(read),
    update: (changes: SettingsChanges) =>
      inTurn(async () => {
        const stored = await read();
        const settings = { ...stored, ...(typeof changes === 'function' ? changes(stored) : changes) };
        await AsyncStorage.setItem(KEY, JSON.stringify(settings));
        return settings;
      }),
    clear: () => inTurn(() => AsyncStorage.removeItem(KEY)),
  };
}

export type SettingsStore = ReturnType<typeof createSettingsStore>;
