import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { tones } from '@/theme';

import { Amount, Percent } from './Amount';

it.each([
  ['0.005', false, 'positive'],
  ['-0.004', false, 'neutral'],
  ['0.49', true, 'neutral'],
  ['-0.5', true, 'negative'],
])('colours a change of %s EUR with hideCents=%s as %s', (value, hideCents, expectedTone) => {
  render(<Amount value={value} kind="change" hideCents={hideCents} />);

  expect(screen.root).toHaveStyle({ color: tones[expectedTone].text });
});

it.each([
  ['0.00004', 'neutral'],
  ['0.00005', 'positive'],
])('colours a change by the fraction %s as %s', (value, expectedTone) => {
  render(<Percent value={value} kind="change" />);

  expect(screen.root).toHaveStyle({ color: tones[expectedTone].text });
});

it('shrinks to fit without a fixed line height', () => {
  render(<Amount value="1" />);

  expect(screen.root).toHaveProp('adjustsFontSizeToFit', true);
  expect(StyleSheet.flatten(screen.root.props.style)).not.toHaveProperty('lineHeight');
});
