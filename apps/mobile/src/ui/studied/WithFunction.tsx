import { analyse, type Analysis } from '@curve-sketch/core/analysis';
import { parseTerm } from '@curve-sketch/core/input';
import { expansionSteps, type Step } from '@curve-sketch/core/steps';
import { refusalText } from '@curve-sketch/language/refusals';
import { type NavigationProp, useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useEffect, useMemo } from 'react';
import { Button, EmptyState, Screen, useLocale, useMessages } from '..';
import { currentFunction } from '../../data/currentFunction';
import { messages } from './messages';

export interface StudiedFunction {
  /** The term as it was typed, which is how it travels between screens. */
  readonly f: string;
  readonly analysis: Analysis;
  /** Empty where the term was in standard form already. */
  readonly expansion: readonly Step[];
}

type Navigation = NavigationProp<{ AnalyseTab: { screen: 'Input'; params: { f: string }; pop: boolean } }>;

interface WithFunctionProps {
  /** From a URL, and so possibly anything. */
  readonly f: unknown;
  readonly children: (studied: StudiedFunction) => ReactElement;
}

/** Analyses a route's function, or says why it is none and leads to the input screen. */
export function WithFunction({ f: param, children }: WithFunctionProps): ReactElement {
  const t = useMessages(messages);
  const locale = useLocale();
  const navigation = useNavigation<Navigation>();
  const f = typeof param === 'string' ? param : '';
  const reading = useMemo(() => {
    const parsed = parseTerm(f);
    if (!parsed.ok) return parsed;
    const { cubic, written } = parsed.value;
    const studied = { f, analysis: analyse(cubic), expansion: written ? expansionSteps(written, cubic) : [] };
    return { ok: true, studied } as const;
  }, [f]);

  useEffect(() => {
    if (reading.ok) currentFunction.set(f);
  }, [reading, f]);

  if (reading.ok) return children(reading.studied);
  const toInput = (): void => navigation.navigate('AnalyseTab', { screen: 'Input', params: { f }, pop: true });
  return (
    <Screen testID="unreadable-function">
      <EmptyState icon={CircleAlert} title={t('unreadable')} message={refusalText(reading.refusal, locale)}>
        <Button label={t(f === '' ? 'enter' : 'correct')} onPress={toInput} />
      </EmptyState>
    </Screen>
  );
}
