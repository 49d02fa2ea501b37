import { termText } from '@curve-sketch/core/input';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Database, getDatabase, newId, useLiveQuery } from '../../../data/database';
import {
  cubicOfSaved,
  deleteFunction,
  MAX_LABEL_LENGTH,
  recentFunctions,
  type SavedFunction,
  saveFunction,
} from '../../../data/saved';
import { Button, confirm, Field, Notice, showToast, space, Text, useMessages, useScroller } from '../../../ui';
import { StorageFailure } from '../../../ui/refresh';
import { type Draft } from '../useDraft';
import { messages } from './messages';
import { SavedRow } from './SavedRow';

const PAGE = 20;

/** Saves the function in the fields, and lists the saved ones. */
export function SavedFunctions({ draft: { cubic, term, load } }: { readonly draft: Draft }): ReactElement {
  const t = useMessages(messages);
  const scroller = useScroller();
  const [limit, setLimit] = useState(PAGE);
  const [label, setLabel] = useState('');
  const [editing, setEditing] = useState<string | null>(null);
  const page = useLiveQuery(useCallback((database: Database) => recentFunctions(database, limit), [limit]));
  // Saving the same input again, as a double tap does, goes to the same row.
  const latest = useRef<{ readonly term: string; readonly id: string } | null>(null);

  async function save(): Promise<void> {
    if (!cubic) return;
    const id = editing ?? (latest.current?.term === term ? latest.current.id : newId());
    latest.current = { term, id };
    try {
      await saveFunction(await getDatabase(), { id, cubic, term, label });
      showToast(t(editing ? 'updated' : 'saved'));
      setEditing(null);
    } catch {
      showToast(t('notSaved'));
    }
  }

  const edit = useCallback(
    (row: SavedFunction) => {
      load(row.term || termText(cubicOfSaved(row)));
      setLabel(row.label);
      setEditing(row.id);
      scroller.scrollTo(0);
    },
    [load, scroller],
  );

  const remove = useCallback(
    async ({ id }: SavedFunction, message: string) => {
      if (!(await confirm({ title: t('deleteQuestion'), message, confirmLabel: t('delete'), destructive: true })))
        return;
      try {
        await deleteFunction(await getDatabase(), id);
        setEditing((current) => (current === id ? null : current));
        showToast(t('deleted'));
      } catch {
        showToast(t('notDeleted'));
      }
    },
    [t],
  );

  return (
    <View style={styles.saved}>
      <Text variant="subheading" level={2}>
        {t('heading')}
      </Text>
      {editing && <Notice tone="quiet">{t('editing')}</Notice>}
      <Field
        label={t('label')}
        placeholder={t('labelExample')}
        maxLength={MAX_LABEL_LENGTH}
        value={label}
        onChangeText={setLabel}
        testID="label"
      />
      <Button
        kind="secondary"
        label={t(editing ? 'update' : 'save')}
        disabled={!cubic}
        testID="save"
        onPress={() => void save()}
      />
      {editing && <Button kind="plain" label={t('stopEditing')} onPress={() => setEditing(null)} />}
      {page.status === 'failed' && <StorageFailure retry={page.retry} />}
      {page.status === 'ready' && (
        <View>
          {page.value.rows.length === 0 && <Text tone="quiet">{t('empty')}</Text>}
          {page.value.rows.map((row) => (
            <SavedRow key={row.id} row={row} isEditing={row.id === editing} onEdit={edit} onDelete={remove} />
          ))}
          {page.value.hasMore && <Button kind="plain" label={t('more')} onPress={() => setLimit(limit + PAGE)} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ saved: { gap: space.m, marginTop: space.m } });
