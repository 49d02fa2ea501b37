import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderApp } from './support/renderApp';

const press = async (testID: string): Promise<void> => fireEvent.press(await screen.findByTestId(testID));

async function analyse(...coefficients: string[]): Promise<void> {
  await renderApp();
  for (const [index, value] of coefficients.entries()) {
    await fireEvent.changeText(screen.getByTestId(`coefficient-${'abcd'[index]}`), value);
  }
  await press('analyse');
  await screen.findByTestId('card-interval');
}

const formulasIn = (testID: string): string =>
  screen
    .getByTestId(testID)
    .queryAll(({ props }) => props.dataSet?.formula !== undefined)
    .map(({ props }) => props.dataSet.formula)
    .join('\n');

const expectFormulas = (testID: string, ...texts: string[]): Promise<void> =>
  waitFor(() => texts.forEach((text) => expect(formulasIn(testID)).toContain(text)));

async function openNewton(start: string): Promise<void> {
  await analyse('1', '0', '-3', '1');
  await press('card-zeros');
  await press('method-newton');
  await fireEvent.changeText(await screen.findByTestId('newton-start'), start);
}

test('the overview gives the results of x³ − 3x, typeset', async () => {
  await analyse('1', '0', '-3', '0');
  await expectFormulas('card-zeros', '−√3 ≈ −1.7321', '= 0', '= √3 ≈ 1.7321');
  expect(screen.getByTestId('card-symmetry')).toHaveTextContent(/origin/);
  expect(screen.getByTestId('card-extrema')).toHaveTextContent(/maximum.*minimum/i);
  await expectFormulas('card-extrema', '(−1, 2)\n(1, −2)');
  await expectFormulas('card-inflection', '(0, 0)');
  await waitFor(() => {
    const [path] = screen.getByTestId('definition').queryAll(({ type }) => type === 'RNSVGPath');
    expect(path?.props.d).toMatch(/^M/);
  });
});

test('Horner divides by x = 1, and factoring gives its reason', async () => {
  await analyse('1', '-6', '11', '-6');
  await press('card-zeros');
  expect(await screen.findByTestId('method-horner')).toBeChecked();
  await expectFormulas('table-horner', '1\n1\n−6\n11\n−6\n1\n−5\n6\n1\n−5\n6\n0');
  await expectFormulas('steps', 'x₁ = 1', 'x₂ = 2', 'x₃ = 3');

  await press('method-factoring');
  expect(screen.getByTestId('method-reason')).toHaveTextContent(/absolute term is not 0/);
  expect(screen.queryAllByTestId('step')).toEqual([]);
});

test('x³ has a saddle point and no extrema', async () => {
  await analyse('1');
  expect(screen.getByTestId('card-extrema')).toHaveTextContent(/saddle point/i);
  expect(screen.getByTestId('card-extrema')).toHaveTextContent(/no extrem/i);
  await expectFormulas('card-extrema', '(0, 0)');
  await expectFormulas('card-infinity', 'lim(x → −∞) f(x) = −∞', 'lim(x → +∞) f(x) = +∞');
});

test('Newton stops at a horizontal tangent', async () => {
  await openNewton('1');
  await waitFor(() => expect(screen.getByTestId('newton-outcome')).toHaveTextContent(/Tangent is horizontal/));
});

test('Newton converges from 2 within ten iterations', async () => {
  await openNewton('2');
  await expectFormulas('newton-outcome', '≈ 1.5321');
  const table = await screen.findByTestId('table-newton');
  expect(table.children.length).toBeLessThanOrEqual(12);
  expect(within(table).getAllByText(/1\.5320888862/)).not.toEqual([]);
});

test('"Try yourself" masks a result, and announces it when it is revealed', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await renderApp('/exercises/analyse/steps?f=x%5E3-3x&section=derivatives', { language: 'de' });
  await press('try-yourself');
  await expectFormulas('steps', '□');
  expect(formulasIn('steps')).not.toContain('3x² − 3');
  while (screen.queryByTestId('reveal')) await press('reveal');
  expect(formulasIn('steps')).toContain('3x² − 3');
  expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(/Schritt \d+: .*letzte Schritt/));
});
