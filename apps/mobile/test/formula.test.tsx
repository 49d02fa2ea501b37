import { definitionOf } from '@curve-sketch/core/formula';
import { parseTerm } from '@curve-sketch/core/input';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Formula, TexFormula } from '../src/ui/formula';

const parsed = parseTerm('-999.9999x^3 + 123.4567x^2 - 765.4321x + 0.0001');
if (!parsed.ok) throw new Error('The test’s own term was refused');
const claim = definitionOf(parsed.value.cubic);

const drawings = () => screen.container.queryAll(({ type }) => type.startsWith('RNSVGSvgView'));
const scrollViews = () => screen.container.queryAll(({ type }) => type === 'RCTScrollView');

async function layOutAt(width: number): Promise<{ width: number; height: number }> {
  await fireEvent(screen.root!, 'layout', { nativeEvent: { layout: { width } } });
  const { bbWidth, bbHeight } = drawings()[0]!.props;
  return { width: bbWidth, height: bbHeight };
}

test('plain text stands in, and the drawing then breaks, shrinks and scrolls as its column narrows', async () => {
  await render(<Formula claim={claim} size={10} testID="formula" />);
  expect(screen.getByText('f(x) = −999.9999x³ + 123.4567x² − 765.4321x + 0.0001')).toBeTruthy();
  await waitFor(() => expect(drawings()).toHaveLength(1));
  expect(screen.getByTestId('formula')).toHaveAccessibleName(/^f of x/);

  const oneLine = await layOutAt(2000);
  const broken = await layOutAt(oneLine.width / 2);
  expect(broken.width).toBeLessThan(oneLine.width / 2 + 3);
  expect(broken.height).toBeGreaterThan(oneLine.height * 1.8);
  expect(scrollViews()).toEqual([]);

  await layOutAt(oneLine.width / 10);
  expect(scrollViews()).toHaveLength(1);
});

test('the author’s broken formula shows as its source', async () => {
  await render(
    <Text>
      <TexFormula tex="x^2" />
      <TexFormula tex="\frac{1}{" />
    </Text>,
  );
  expect(await screen.findByLabelText('x²')).toBeTruthy();
  expect(screen.getByText('\\frac{1}{')).toBeTruthy();
});
