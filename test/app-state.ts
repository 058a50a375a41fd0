import { AppState } from 'react-native';

const listeners = new Set<(state: string) => void>();

// React Native's own mock drops its listeners.
AppState.addEventListener = (event, listener) => {
  if (event === 'change') listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export function returnToForeground() {
  for (const state of ['background', 'active']) [...listeners].forEach((listener) => listener(state));
}
