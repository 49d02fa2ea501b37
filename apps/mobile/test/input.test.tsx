import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

test('the keypad types into the focused field', async () => {
  await renderApp();
  await fireEvent(screen.getByTestId('term'), 'focus');
  await fireEvent.press(screen.getByTestId('key-x3'));
  expect(screen.getByTestId('term')).toHaveDisplayValue('x³');
});
