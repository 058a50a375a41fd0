import { AppState } from 'react-native';

const listeners = new Set<(state: string) => void>();

// React Native's own mock drops its listeners.
AppState.addEventListener = (event, listener) => {
  if (event === 'change') listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

function moveTo(state: string) {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
}

export const sendToBackground = () => moveTo('background');

export function returnToForeground() {
  sendToBackground();
  moveTo('active');
}
