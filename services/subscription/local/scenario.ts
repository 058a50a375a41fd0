import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const SCENARIO_KEY = 'localStore.scenario';

export const scenarioSchema = z.enum([
  'normal',
  'cancel',
  'refusal',
  'offline',
  'slow',
  'pending',
  'family',
  'expiry',
  'grace',
  'hold',
  'trial',
  'noPlans',
]);
export type Scenario = z.infer<typeof scenarioSchema>;

export async function loadScenario(): Promise<Scenario> {
  return scenarioSchema.catch('normal').parse(await AsyncStorage.getItem(SCENARIO_KEY));
}

export function saveScenario(scenario: Scenario): Promise<void> {
  return AsyncStorage.setItem(SCENARIO_KEY, scenario);
}
