import { isUploadedVideo, type Topic, videoAddress, VideoUrlSchema } from '@curve-sketch/content/documents';
import { type ReactNode, useDeferredValue, useId, useState } from 'react';
import * as v from 'valibot';
import { useLanguage, useMessages } from '../ui/language';
import { Notice } from '../ui/Notice';
import { Markdown } from './Markdown';
import { messages } from './messages';

/** Another host is asked only once the author presses play, and not for every letter of its address. */
function Player({ videoUrl }: { videoUrl: string }): ReactNode {
  const t = useMessages(messages);
  const language = useLanguage();
  const [hasFailed, setFailed] = useState(false);
  return hasFailed ? (
    <div lang={language}>
      <Notice wrong>{t('unplayable')}</Notice>
    </div>
  ) : (
    <video
      controls
      aria-label={t('video')}
      src={videoAddress(videoUrl, '')}
      preload={isUploadedVideo(videoUrl) ? 'metadata' : 'none'}
      onError={() => setFailed(true)}
    />
  );
}

export function TopicPreview({ topic: { title, textMarkdown, videoUrl, language } }: { topic: Topic }): ReactNode {
  const t = useMessages(messages);
  const headingId = useId();
  const text = useDeferredValue(textMarkdown);
  const video = v.safeParse(VideoUrlSchema, videoUrl);
  return (
    <section className="preview" aria-labelledby={headingId} tabIndex={0}>
      <h2 id={headingId}>{t('preview')}</h2>
      <article lang={language}>
        {title.trim() && <h3>{title}</h3>}
        {video.success && <Player key={video.output} videoUrl={video.output} />}
        <Markdown text={text} language={language} />
      </article>
      {!text.trim() && <p className="quiet">{t('previewEmpty')}</p>}
    </section>
  );
}
