import { type Method, METHODS, obstacleTo, quickestMethod } from '@curve-sketch/core/analysis';
import { methodNames } from '@curve-sketch/language/steps';
import { type Report, reportDocument, reportText } from '@curve-sketch/typeset/print';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { type ScreenProps } from '../../navigation/routes';
import { Button, Choice, Field, Panel, Screen, showToast, Text, Toggle, useLocale, useMessages } from '../../ui';
import { Definition, type StudiedFunction, useSchoolOptions, WithFunction } from '../../ui/studied';
import { documentAction, handOver } from './destination';
import { LinkRow } from './LinkRow';
import { linksTo } from './links';
import { messages } from './messages';

const LONGEST_HEADING = 120;

function TakeAlong({ f, analysis, expansion, route }: StudiedFunction & ScreenProps<'Share'>): ReactElement {
  const t = useMessages(messages);
  const nameOf = useMessages(methodNames);
  const locale = useLocale();
  const school = useSchoolOptions();
  const [label, setLabel] = useState(String(route.params.label ?? '').slice(0, LONGEST_HEADING));
  const [withSteps, setWithSteps] = useState(true);
  const [withExtras, setWithExtras] = useState(false);
  const [chosenMethod, setMethod] = useState<Method>();
  const [isBusy, setBusy] = useState(false);

  // Newton's method finds one zero at a time, and so makes no whole analysis.
  const methods = METHODS.filter((one) => one !== 'newton' && obstacleTo(one, analysis) === null);
  const method = methods.find((one) => one === chosenMethod) ?? quickestMethod(analysis);
  const report: Report = { analysis, expansion, options: { ...school, method }, locale, label, withSteps, withExtras };

  const copy = async (text: string, confirmation: string): Promise<void> => {
    const isCopied = await setStringAsync(text).catch(() => false);
    showToast(isCopied ? confirmation : t('copyFailed'));
  };
  const send = async (): Promise<void> => {
    setBusy(true);
    try {
      // Lets the pressed button show before the typesetter takes the thread.
      await new Promise((resolve) => setTimeout(resolve, 20));
      await handOver(reportDocument(report));
    } catch {
      showToast(t('pdfFailed'));
    } finally {
      setBusy(false);
    }
  };

  const action = (
    <Button
      testID="share-document"
      icon={FileText}
      label={t(documentAction)}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={send}
    />
  );
  return (
    <Screen testID="share-screen" actions={action}>
      <Panel>
        <Definition cubic={analysis.cubic} />
      </Panel>
      <Text variant="subheading" level={2}>
        {t('document')}
      </Text>
      <Field
        testID="share-label"
        label={t('label')}
        value={label}
        maxLength={LONGEST_HEADING}
        onChangeText={setLabel}
      />
      <View>
        <Toggle
          testID="share-steps"
          label={t('withSteps')}
          detail={t('withStepsDetail')}
          value={withSteps}
          onChange={setWithSteps}
        />
        <Toggle
          testID="share-extras"
          label={t('withExtras')}
          detail={t('withExtrasDetail')}
          value={withExtras}
          onChange={setWithExtras}
        />
      </View>
      {withSteps && methods.length > 1 && (
        <Choice
          label={t('method')}
          value={method}
          onChange={setMethod}
          options={methods.map((value) => ({ value, label: nameOf(value) }))}
        />
      )}
      <Button
        testID="share-text"
        kind="secondary"
        icon={Copy}
        label={t('copyText')}
        onPress={() => copy(reportText(report), t('textCopied'))}
      />
      <View>
        <Text variant="subheading" level={2}>
          {t('links')}
        </Text>
        {linksTo(f).map((link) => (
          <LinkRow key={link.kind} {...link} onCopy={() => copy(link.url, t('linkCopied'))} />
        ))}
      </View>
    </Screen>
  );
}

export default function ShareScreen(props: ScreenProps<'Share'>): ReactElement {
  return <WithFunction f={props.route.params?.f}>{(studied) => <TakeAlong {...studied} {...props} />}</WithFunction>;
}
