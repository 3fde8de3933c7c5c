import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { HorizontalScroll } from './HorizontalScroll';

it.each([
  [0, 1],
  [80, 0],
])('at offset %d of 80, shows %d chevrons', async (x, expectedCount) => {
  render(
    <HorizontalScroll>
      <Text>Tabs</Text>
    </HorizontalScroll>,
  );
  const content = screen.getByText('Tabs');

  await fireEventAsync(content, 'layout', { nativeEvent: { layout: { width: 320 } } });
  await fireEventAsync(content, 'contentSizeChange', 400);
  await fireEventAsync(content, 'scroll', { nativeEvent: { contentOffset: { x } } });

  expect(screen.queryAllByTestId('overflow-indicator')).toHaveLength(expectedCount);
});
