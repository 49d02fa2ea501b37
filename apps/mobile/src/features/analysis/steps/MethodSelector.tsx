import { type Analysis, type Method, METHODS, obstacleTo, quickestMethod } from '@curve-sketch/core/analysis';
import { methodNames, obstacleReasons } from '@curve-sketch/language/steps';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Choice, Notice, Panel, space, useMessages } from '../../../ui';
import { messages } from '../messages';

interface MethodSelectorProps {
  readonly analysis: Analysis;
  readonly method: Method;
  readonly onChange: (method: Method) => void;
}

/** A method that does not apply is greyed out, and gives its reason when it is chosen. */
export function MethodSelector({ analysis, method, onChange }: MethodSelectorProps): ReactElement {
  const t = useMessages(messages);
  const nameOf = useMessages(methodNames);
  const reasonOf = useMessages(obstacleReasons);
  const whyNot = (candidate: Method): string | undefined => {
    const obstacle = obstacleTo(candidate, analysis);
    return obstacle ? t('unavailable', { reason: reasonOf(obstacle) }) : undefined;
  };
  const reason = whyNot(method);
  const quickest = quickestMethod(analysis);
  const options = METHODS.map((value) => ({
    value,
    label: nameOf(value),
    unavailable: whyNot(value),
    testID: `method-${value}`,
  }));

  return (
    <View style={styles.selector}>
      <Choice label={t('method')} hideLabel options={options} value={method} onChange={onChange} />
      {reason && (
        <Panel style={styles.selector}>
          <Notice tone="quiet" testID="method-reason">
            {reason}
          </Notice>
          <Button
            kind="secondary"
            label={t('useInstead', { method: nameOf(quickest) })}
            onPress={() => onChange(quickest)}
          />
        </Panel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ selector: { gap: space.m } });
