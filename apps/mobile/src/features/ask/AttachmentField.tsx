import { definitionOf } from '@curve-sketch/core/formula';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice, Panel, space, Text, Toggle, useMessages } from '../../ui';
import { Formula } from '../../ui/formula';
import { messages } from './messages';
import { type Attachment } from './question';

interface AttachmentFieldProps {
  readonly attachment: Attachment | null;
  readonly isAttached: boolean;
  readonly onChange: (isAttached: boolean) => void;
}

export function AttachmentField({ attachment, isAttached, onChange }: AttachmentFieldProps): ReactElement {
  const t = useMessages(messages);
  if (!attachment) return <Notice tone="quiet">{t('nothingToAttach')}</Notice>;
  const { cubic, step } = attachment;
  return (
    <View style={styles.stack}>
      <Toggle
        label={t(step ? 'attachStep' : 'attachFunction')}
        value={isAttached}
        onChange={onChange}
        testID="ask-attach"
      />
      {isAttached && (
        <Panel style={styles.stack} testID="ask-attachment">
          <Formula claim={definitionOf(cubic)} size={18} />
          {step ? (
            <Text variant="caption" tone="quiet">
              {step}
            </Text>
          ) : null}
        </Panel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.s } });
