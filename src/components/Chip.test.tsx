import { render, screen } from '@testing-library/react-native';

import { ThemeProvider } from '@/theme/ThemeProvider';

import { Chip } from './Chip';

test.each([true, false])('a chip is a button whose selected state is %s', (isSelected) => {
  render(
    <ThemeProvider appearance="dark">
      <Chip label="Power" isSelected={isSelected} onPress={jest.fn()} />
    </ThemeProvider>,
  );

  expect(screen.getByRole('button', { name: 'Power', selected: isSelected })).toBeOnTheScreen();
});
