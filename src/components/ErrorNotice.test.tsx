import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useLock } from '@/state/lock';
import { setLanguage } from '@/state/settings';

import { ErrorNotice } from './ErrorNotice';

const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

async function renderFailure({ isLocked }) {
  announceSpy.mockClear();
  setLanguage('en');
  useLock.setState({ isLocked });
  render(<ErrorNotice error={new Error('The request failed.')} />);
  await screen.findByRole('alert');
}

it('announces a failure to the screen reader', async () => {
  await renderFailure({ isLocked: false });

  expect(announceSpy).toHaveBeenCalledWith('Something went wrong. Try again.');
});

it('announces nothing behind the lock', async () => {
  await renderFailure({ isLocked: true });

  expect(announceSpy).not.toHaveBeenCalled();
});
