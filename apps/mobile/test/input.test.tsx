import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

const field = (name: string) => screen.getByTestId(name === 'term' ? name : `coefficient-${name}`);

async function tapKeys(name: string, keys: string[]): Promise<void> {
  await fireEvent(field(name), 'focus');
  for (const key of keys) await fireEvent.press(screen.getByTestId(`key-${key}`));
}

test('a = 0 is refused, and Analyse is disabled', async () => {
  await renderApp();
  await tapKeys('a', ['0']);
  expect(screen.getByText(/^Not a cubic function – a must not be 0/)).toBeVisible();
  expect(screen.getByTestId('analyse')).toBeDisabled();

  await tapKeys('a', ['separator', '5']);
  expect(screen.queryByText(/Not a cubic function/)).toBeNull();
  expect(screen.getByTestId('analyse')).toBeEnabled();
});

test('the keypad types the coefficients, and the system keyboard stays away', async () => {
  await renderApp();
  await tapKeys('a', ['1']);
  await tapKeys('c', ['3', '7', 'backspace', 'left', 'minus']);
  expect(field('c')).toHaveDisplayValue('−3');
  expect(field('c')).toHaveProp('showSoftInputOnFocus', false);
  expect(field('term')).toHaveDisplayValue('x³ − 3x');
});

test('a pasted term fills the coefficients in the student’s notation', async () => {
  await renderApp('/', { language: 'de' });
  await fireEvent.changeText(field('term'), 'f(x) = 0,5(x − 2)²·(x + 1)');
  expect(['a', 'b', 'c', 'd'].map((name) => field(name).props.value)).toEqual(['0,5', '−1,5', '0', '2']);
});

test('an example fills the fields, and the eraser empties them', async () => {
  await renderApp();
  await fireEvent.press(screen.getByLabelText(/^Guess a zero/));
  expect(field('term')).toHaveDisplayValue('x³ − 7x + 6');
  await fireEvent.press(screen.getByTestId('clear'));
  expect(field('term')).toHaveDisplayValue('');
  expect(screen.getByTestId('analyse')).toBeDisabled();
});
