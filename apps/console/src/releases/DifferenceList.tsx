import { type Differences, type ListDifferences } from '@curve-sketch/content/api';
import { type Exercise, sameTask, type Topic } from '@curve-sketch/content/documents';
import { type ReactNode, useState } from 'react';
import { ExerciseSummary } from '../exercises/ExerciseSummary';
import { messages as settingsMessages } from '../settings/messages';
import { type ChangeKind, ChangeTag } from '../ui/ChangeTag';
import { languageName, useMessages } from '../ui/language';
import { common } from '../ui/messages';
import { pageOf, Pager } from '../ui/Pager';
import { messages } from './messages';

const TOPIC_PARTS = ['title', 'textMarkdown', 'videoUrl', 'order', 'language', 'explains'] as const;

interface Entry<Item> {
  readonly item: Item;
  readonly before?: Item;
}

const Line = ({ kind, children }: { kind: ChangeKind; children: ReactNode }): ReactNode => (
  <li>
    <span className="margin">
      <ChangeTag kind={kind} />
    </span>
    <div className="grow">{children}</div>
  </li>
);

interface ItemListProps<Item> {
  readonly title: string;
  readonly of: ListDifferences<Item>;
  readonly as: (entry: Entry<Item>) => ReactNode;
}

function ItemList<Item extends { id: string }>({ title, of, as: Details }: ItemListProps<Item>): ReactNode {
  const [page, setPage] = useState(1);
  const entries: (Entry<Item> & { kind: ChangeKind })[] = [
    ...of.removed.map((item) => ({ kind: 'removed' as const, item })),
    ...of.changed.map(({ before, after }) => ({ kind: 'changed' as const, item: after, before })),
    ...of.added.map((item) => ({ kind: 'added' as const, item })),
  ];
  const paged = pageOf(entries, page);
  if (entries.length === 0) return null;
  return (
    <section>
      <h2 className="subheading">{title}</h2>
      <ul className="entries">
        {paged.items.map(({ kind, item, before }) => (
          <Line key={item.id} kind={kind}>
            <Details item={item} before={before} />
          </Line>
        ))}
      </ul>
      <Pager paged={paged} onTurn={setPage} />
    </section>
  );
}

function ExerciseDetails({ item, before }: Entry<Exercise>): ReactNode {
  const t = useMessages(messages);
  return (
    <>
      <ExerciseSummary task={item} />
      {before && (
        <div className="earlier">
          <p className="caption">{t('before')}</p>
          <ExerciseSummary task={before} />
          {!sameTask(before, item) && <p className="caption">{t('startsAfresh')}</p>}
        </div>
      )}
    </>
  );
}

function TopicDetails({ item, before }: Entry<Topic>): ReactNode {
  const t = useMessages(messages);
  const parts = TOPIC_PARTS.filter((part) => before && before[part] !== item[part])
    .map((part) => t(part === 'language' ? 'topicLanguage' : part))
    .join(', ');
  return (
    <>
      <p lang={item.language}>{item.title}</p>
      <p className="caption">
        {languageName(item.language)}
        {parts && ` · ${t('changedParts', { parts })}`}
      </p>
    </>
  );
}

export function DifferenceList({ differences }: { differences: Differences }): ReactNode {
  const t = useMessages({ ...common, ...settingsMessages, ...messages });
  const { exercises, exercisesReordered, topics, contactAddress, videoEnabled } = differences;
  return (
    <>
      <ItemList title={t('exercises')} of={exercises} as={ExerciseDetails} />
      {exercisesReordered && <p>{t('reordered')}</p>}
      <ItemList title={t('topics')} of={topics} as={TopicDetails} />
      {(contactAddress ?? videoEnabled) && (
        <section>
          <h2 className="subheading">{t('settings')}</h2>
          <ul className="entries">
            {contactAddress && (
              <Line kind="changed">
                <p>{contactAddress.after || t('noContact')}</p>
                <p className="caption">
                  {t('before')} {contactAddress.before || t('noContact')}
                </p>
              </Line>
            )}
            {videoEnabled && <Line kind="changed">{t(videoEnabled.after ? 'videosOn' : 'videosOff')}</Line>}
          </ul>
        </section>
      )}
    </>
  );
}
