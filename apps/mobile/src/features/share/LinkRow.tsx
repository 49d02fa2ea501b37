import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, space, Text, useMessages, useTheme } from '../../ui';
import { type Link } from './links';
import { messages } from './messages';

export function LinkRow({ kind, url, onCopy }: Link & { readonly onCopy: () => void }): ReactElement {
  const t = useMessages(messages);
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { borderColor: colors.rule }]}>
      <View style={styles.texts}>
        <Text>{t(kind)}</Text>
        <Text variant="caption" tone="quiet" selectable testID={`share-${kind}`}>
          {url}
        </Text>
      </View>
      <IconButton testID={`copy-${kind}`} icon={Copy} label={t('copyLink', { kind: t(kind) })} onPress={onCopy} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingVertical: space.m, borderBottomWidth: 1 },
  texts: { flex: 1, gap: 2 },
});
