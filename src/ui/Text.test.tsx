import { render, screen } from '@testing-library/react-native';

import { Text } from './Text';

test('aria-live reaches the native text as its live region', async () => {
  await render(<Text aria-live="polite">Give the layout a name.</Text>);

  expect(screen.getByText('Give the layout a name.').props.accessibilityLiveRegion).toBe('polite');
});
