import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(appState: AppStateStatus) => void>();

jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
});

export async function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  await act(async () => [...listeners].forEach((listener) => listener(appState)));
}
