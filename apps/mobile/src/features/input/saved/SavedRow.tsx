import { definitionOf, toText } from '@curve-sketch/core/formula';
import { toSpeech } from '@curve-sketch/language/notation';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { cubicOfSaved, type SavedFunction } from '../../../data/saved';
import { IconButton, space, Text, Touchable, useLocale, useMessages, useTheme } from '../../../ui';
import { Formula } from '../../../ui/formula';
import { messages } from './messages';
import { SwipeToDelete } from './SwipeToDelete';

interface SavedRowProps {
  readonly row: SavedFunction;
  readonly isEditing: boolean;
  readonly onEdit: (row: SavedFunction) => void;
  /** `description` lets the student see which function the question is about. */
  readonly onDelete: (row: SavedFunction, description: string) => void;
}

export const SavedRow = memo(function SavedRow({ row, isEditing, onEdit, onDelete }: SavedRowProps): ReactElement {
  const t = useMessages(messages);
  const locale = useLocale();
  const { colors } = useTheme();
  const definition = useMemo(() => definitionOf(cubicOfSaved(row)), [row]);
  const name = [row.label, toSpeech(definition, locale)].filter(Boolean).join(', ');
  const askToDelete = useCallback(
    () => onDelete(row, [row.label, toText(definition, locale)].filter(Boolean).join('\n')),
    [onDelete, row, definition, locale],
  );
  return (
    <SwipeToDelete onSwipe={askToDelete}>
      <View style={[styles.row, { borderColor: colors.rule }]}>
        <Touchable
          label={t('edit', { name })}
          testID="saved-function"
          onPress={() => onEdit(row)}
          style={styles.function}
        >
          {row.label ? (
            <Text variant="caption" tone={isEditing ? 'accent' : 'quiet'}>
              {row.label}
            </Text>
          ) : null}
          <Formula claim={definition} size={18} color={isEditing ? 'accent' : 'ink'} />
        </Touchable>
        <IconButton
          label={t('deleteNamed', { name })}
          icon={Trash}
          color="quiet"
          testID="delete-saved"
          onPress={askToDelete}
        />
      </View>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s, borderBottomWidth: 1 },
  function: { flex: 1, justifyContent: 'center', gap: 2, paddingVertical: space.m },
});
