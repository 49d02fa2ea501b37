import { METHODS, obstacleTo, quickestMethod } from '@curve-sketch/core/analysis';
import {
  CARDS,
  EXTRAS,
  type Section,
  shortcutOf,
  shortcutSteps,
  type StepOptions,
  stepsFor,
} from '@curve-sketch/core/steps';
import { sectionTitles, shortcutNames } from '@curve-sketch/language/steps';
import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Navigation, type Routes, type ScreenProps } from '../../../navigation/routes';
import { Button, Screen, space, Toggle, useIsWide, useLocale, useMessages } from '../../../ui';
import { InteractiveGraph } from '../../../ui/graph';
import { Definition, type StudiedFunction, useSchoolOptions, WithFunction } from '../../../ui/studied';
import { messages } from '../messages';
import { FoldedSteps } from './FoldedSteps';
import { FurtherLinks } from './FurtherLinks';
import { InputFields } from './InputFields';
import { type InputTexts, readInputs } from '../../../ui/sectionInputs';
import { MethodSelector } from './MethodSelector';
import { NewtonOutcome } from './NewtonOutcome';
import { Picture } from './Picture';
import { SafeStarts } from './SafeStarts';
import { useTryYourself } from './useTryYourself';
import { Working } from './Working';

const SECTIONS: readonly Section[] = [...CARDS, ...EXTRAS];

type StepsProps = StudiedFunction & { readonly section: Section; readonly params: Routes['Steps'] };

function Steps({ f, analysis, expansion, section, params }: StepsProps): ReactElement {
  const t = useMessages(messages);
  const titleOf = useMessages(sectionTitles);
  const locale = useLocale();
  const navigation = useNavigation<Navigation>();
  const isWide = useIsWide();
  const school = useSchoolOptions();

  // The method and the inputs live in the route, so that a reload or a link shows the same steps.
  const { start, at, from, to, step, role } = params;
  const method =
    section === 'zeros' ? (METHODS.find((m) => m === params.method) ?? quickestMethod(analysis)) : undefined;
  const inputs = useMemo(
    () => readInputs({ section, method, analysis }, { start, at, from, to, step }, locale),
    [section, method, analysis, start, at, from, to, step, locale],
  );
  const options = useMemo((): StepOptions | null => {
    const isWorkable = inputs.options && !(method && obstacleTo(method, analysis));
    return isWorkable ? { ...school, ...inputs.options, method } : null;
  }, [school, inputs, method, analysis]);
  const steps = useMemo(() => (options ? stepsFor(section, analysis, options) : []), [section, analysis, options]);
  const shortcutNameOf = useMessages(shortcutNames);
  const shortcut = section === 'zeros' ? shortcutOf(analysis.cubic) : null;
  const quicker = useMemo(() => (shortcut ? shortcutSteps(analysis, school) : []), [shortcut, analysis, school]);
  const identity = [method, ...inputs.fields.map(({ text }) => text)].join(' ');
  const trying = useTryYourself(steps, identity);
  const { current } = trying;

  const setInputs = useCallback((texts: InputTexts) => navigation.setParams(texts), [navigation]);
  const open = useCallback((other: Section) => navigation.replace('Steps', { f, section: other }), [navigation, f]);
  const next = SECTIONS[SECTIONS.indexOf(section) + 1];
  // The graph would give away what is still to be worked out.
  const pictured = options && current === undefined ? { analysis, section, options } : null;
  const picture = pictured && !isWide && (
    <Picture {...pictured} onOpen={() => navigation.navigate('Graph', { f, section, start, at, from, to, step })} />
  );
  const action =
    current === undefined ? (
      <Button kind="secondary" icon={RotateCcw} label={t('again')} onPress={() => trying.turn(true)} />
    ) : (
      <Button
        icon={Eye}
        label={t('reveal', { number: current + 1, count: steps.length })}
        testID="reveal"
        onPress={trying.reveal}
      />
    );

  return (
    <Screen
      testID="steps"
      title={titleOf(section)}
      actions={trying.isOn && options && action}
      aside={pictured ? <InteractiveGraph {...pictured} onOpenSteps={open} /> : <View />}
    >
      <View style={styles.head}>
        <Definition cubic={analysis.cubic} />
        {expansion.length > 0 && (
          <FoldedSteps title={t('expansion')} testID="expansion" steps={expansion} isLinked={role === 'expansion'} />
        )}
        {method && (
          <MethodSelector {...{ analysis, method }} onChange={(chosen) => navigation.setParams({ method: chosen })} />
        )}
        {shortcut && <FoldedSteps title={shortcutNameOf(shortcut)} testID="shortcut" steps={quicker} />}
        {inputs.fields.length > 0 && <InputFields fields={inputs.fields} onChange={setInputs} />}
        {method === 'newton' && pictured && <NewtonOutcome findings={steps.filter(({ isResult }) => isResult)} />}
        {method === 'newton' && <SafeStarts analysis={analysis} onChoose={(text) => setInputs({ start: text })} />}
        {section === 'graph' && picture}
        {options && (
          <Toggle label={t('tryYourself')} value={trying.isOn} onChange={trying.turn} testID="try-yourself" />
        )}
      </View>
      {options && (
        <Working {...{ steps, section, analysis, options, identity, role, trying }}>
          {section !== 'graph' && picture}
          {next && current === undefined && (
            <Button label={t('next', { section: titleOf(next) })} testID="next-section" onPress={() => open(next)} />
          )}
          <FurtherLinks {...{ f, section, method, start, steps, current }} />
        </Working>
      )}
    </Screen>
  );
}

export default function StepsScreen({ route: { params } }: ScreenProps<'Steps'>): ReactElement {
  const section = SECTIONS.find((known) => known === params?.section) ?? 'derivatives';
  return (
    <WithFunction f={params?.f}>
      {(studied) => <Steps key={`${section} ${studied.f}`} {...studied} section={section} params={params} />}
    </WithFunction>
  );
}

const styles = StyleSheet.create({ head: { gap: space.s, marginBottom: -space.s } });
