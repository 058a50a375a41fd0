import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createQueue } from '../queue';

const KEY = 'settings';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

/** A missing or damaged field takes its default and leaves the others alone. */
const schema = z.object({
  onboardingDone: z.boolean().catch(false),
  keepPhotos: z.boolean().catch(true),
  userId: z.string().nullable().catch(null),
  theme: z.enum(THEME_CHOICES).catch('system'),
});

export type Settings = z.infer<typeof schema>;
export const DEFAULT_SETTINGS: Settings = schema.parse({});

async function read(): Promise<Settings> {
  try {
    return schema.parse(JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}'));
  } catch {
    return DEFAULT_SETTINGS;
  }
}

export function createSettingsStore() {
  const inTurn = createQueue();
  return {
    /** Never rejects: unreadable settings must not block the app. */
    read: () => inTurn(read),
    update: (changes: Partial<Settings>) =>
      inTurn(async () => {
        const settings = { ...(await read()), ...changes };
        await AsyncStorage.setItem(KEY, JSON.stringify(settings));
        return settings;
      }),
    clear: () => inTurn(() => AsyncStorage.removeItem(KEY)),
  };
}

export type SettingsStore = ReturnType<typeof createSettingsStore>;
