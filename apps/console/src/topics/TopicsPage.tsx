import { type Topic } from '@curve-sketch/content/documents';
import { ArrowDown, ArrowUp, Plus, Trash2 } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Link, useNavigate, useSearchParams } from 'react-router';
import { pathTo } from '../frame/paths';
import { useDraft, useSaveDraft, useUnpublished } from '../server/draft';
import { withoutItems } from '../server/items';
import { Button } from '../ui/Button';
import { changeKinds, ChangeTag } from '../ui/ChangeTag';
import { Choice } from '../ui/Choice';
import { Confirm } from '../ui/Confirm';
import { Failure } from '../ui/Failure';
import { asLanguage, LANGUAGE_OPTIONS, useLanguage, useMessages } from '../ui/language';
import { common } from '../ui/messages';
import { Page } from '../ui/Page';
import { showToast } from '../ui/Toast';
import { moveTopic, newTopicId, topicsIn } from './edits';
import { messages } from './messages';
import { subjectNames } from './subjects';

function DeleteTopic({ topic, onClose }: { topic: Topic; onClose: () => void }): ReactNode {
  const t = useMessages({ ...common, ...messages });
  const deleting = useSaveDraft();
  const onSuccess = (): void => {
    onClose();
    showToast(t('deleted'));
  };
  return (
    <Confirm
      title={t('deleteQuestion', { title: topic.title })}
      action={t('delete')}
      request={deleting}
      onConfirm={() =>
        deleting.mutate((content) => ({ explanations_v: withoutItems(content.explanations_v, [topic]) }), { onSuccess })
      }
      onClose={onClose}
    >
      <p>{t('deleteText')}</p>
    </Confirm>
  );
}

export function TopicsPage(): ReactNode {
  const t = useMessages({ ...common, ...messages });
  const subjectName = useMessages(subjectNames);
  const navigate = useNavigate();
  const [query, setQuery] = useSearchParams();
  const ownLanguage = useLanguage();
  const language = asLanguage(query.get('language')) ?? ownLanguage;
  const topics = topicsIn(useDraft().content.explanations_v, language);
  const changes = changeKinds(useUnpublished().topics);
  const moving = useSaveDraft();
  const [doomed, setDoomed] = useState<Topic | null>(null);

  const move = (topic: Topic, by: 1 | -1): void =>
    moving.mutate(moveTopic(topic, by), {
      onSuccess: () => showToast(t('moved', { title: topic.title, place: topics.indexOf(topic) + by + 1 })),
    });

  const summaryOf = ({ textMarkdown, videoUrl, explains }: Topic): string =>
    [
      textMarkdown.trim() && t('text'),
      videoUrl && t('video'),
      explains && t('linkedFrom', { subject: subjectName(explains) }),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <Page
      title={t('topics')}
      intro={t('intro')}
      actions={
        <Button
          kind="primary"
          icon={Plus}
          label={t('newTopic')}
          onClick={() => navigate(pathTo('topic', { id: newTopicId(), language }))}
        />
      }
    >
      <Choice
        label={t('language')}
        hideLabel
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={(chosen) => setQuery({ language: chosen }, { replace: true })}
      />
      <Failure error={moving.error} />
      {topics.length === 0 && <p className="empty">{t('none')}</p>}
      <ol className="entries">
        {topics.map((topic, index) => (
          <li key={topic.id}>
            <span className="number">{index + 1}</span>
            <div className="grow">
              <Link className="entry-title" lang={topic.language} to={pathTo('topic', { id: topic.id })}>
                {topic.title}
              </Link>{' '}
              <ChangeTag kind={changes.get(topic.id)} />
              <p className="caption">{summaryOf(topic)}</p>
            </div>
            <div className="tools">
              <Button
                kind="icon-only"
                icon={ArrowUp}
                label={t('moveUp', { title: topic.title })}
                disabled={index === 0}
                onClick={() => move(topic, -1)}
              />
              <Button
                kind="icon-only"
                icon={ArrowDown}
                label={t('moveDown', { title: topic.title })}
                disabled={index === topics.length - 1}
                onClick={() => move(topic, 1)}
              />
              <Button
                kind="icon-only"
                icon={Trash2}
                label={t('deleteTopic', { title: topic.title })}
                onClick={() => setDoomed(topic)}
              />
            </div>
          </li>
        ))}
      </ol>
      {doomed && <DeleteTopic topic={doomed} onClose={() => setDoomed(null)} />}
    </Page>
  );
}
