import { fireEvent, render, screen } from '@testing-library/react-native';

import { LineChart } from './LineChart';

function renderChart(values) {
  render(
    <LineChart
      label="Power"
      points={values.map((y, x) => ({ x, y }))}
      formatX={(x) => `${x} s`}
      formatY={(y) => `${y} W`}
      formatYTick={String}
    />,
  );
}

function scrubTo(locationX) {
  const plot = screen.getByTestId('line-chart-plot');
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent(plot, 'responderGrant', { nativeEvent: { locationX } });
  return plot;
}

test('screen readers get the range and the extremes', () => {
  renderChart([120, 250, 180]);
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Power chart, 0 s to 2 s. Lowest 120 W, highest 250 W, last 180 W.',
  );
});

test('a touch shows the value of the nearest point', () => {
  renderChart([120, 250, 180]);
  scrubTo(140);
  expect(screen.getByText('250 W')).toBeOnTheScreen();
});

test('the value disappears when the touch ends', () => {
  renderChart([120, 250, 180]);
  fireEvent(scrubTo(140), 'responderRelease');
  expect(screen.queryByText('250 W')).toBeNull();
});

test('a single point gets a y axis around its value', () => {
  renderChart([80]);
  expect(screen.getAllByText(/^(79|80|81)$/)).toHaveLength(3);
});

test('no point shows a message', () => {
  renderChart([]);
  expect(screen.getByText('Nothing to show yet')).toBeOnTheScreen();
});
