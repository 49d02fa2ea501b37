import { isUploadedVideo, LIMITS } from '@curve-sketch/content/documents';
import { useMutation } from '@tanstack/react-query';
import { Trash2 } from 'lucide-react';
import { type ReactNode, type Ref, useEffect, useRef, useState } from 'react';
import { useDraft } from '../server/draft';
import { uploadVideo } from '../server/upload';
import { Button } from '../ui/Button';
import { Failure } from '../ui/Failure';
import { TextField } from '../ui/Field';
import { FileButton } from '../ui/FileButton';
import { useMessages } from '../ui/language';
import { Notice } from '../ui/Notice';
import { showToast } from '../ui/Toast';
import { messages } from './messages';

interface Upload {
  readonly isRunning: boolean;
  readonly name: string;
  readonly share: number;
  readonly error: Error | null;
  readonly start: (file: File) => void;
  readonly stop: () => void;
}

export function useUpload(onUploaded: (videoUrl: string) => void): Upload {
  const t = useMessages(messages);
  const [share, setShare] = useState(0);
  const running = useRef<AbortController>(null);
  const { mutate, reset, isPending, variables, error } = useMutation({
    mutationFn(file: File) {
      running.current = new AbortController();
      return uploadVideo(file, { onProgress: setShare, signal: running.current.signal });
    },
    onSuccess({ videoUrl }) {
      onUploaded(videoUrl);
      showToast(t('uploaded'));
    },
    onSettled: () => setShare(0),
  });
  useEffect(() => () => running.current?.abort(), []);
  const stop = (): void => {
    running.current?.abort();
    reset();
  };
  return { isRunning: isPending, name: variables?.name ?? '', share, error, start: mutate, stop };
}

interface VideoFieldProps {
  readonly videoUrl: string | null;
  readonly onChange: (videoUrl: string | null) => void;
  readonly addressRef: Ref<HTMLInputElement>;
  readonly upload: Upload;
  readonly error: string | undefined;
}

export function VideoField({ videoUrl, onChange, addressRef, upload, error }: VideoFieldProps): ReactNode {
  const t = useMessages(messages);
  const isEnabled = useDraft().content.feature_video_enabled;
  const isUploaded = videoUrl !== null && isUploadedVideo(videoUrl);
  const progress = t('uploading', { name: upload.name, share: upload.share });
  return (
    <fieldset className="stack">
      <legend>{t('video')}</legend>
      {upload.isRunning ? (
        <div className="stack">
          <label className="field">
            {progress}
            <progress value={upload.share} />
          </label>
          <Button label={t('stopUpload')} onClick={upload.stop} />
        </div>
      ) : (
        <div className="row">
          <FileButton
            label={t(isUploaded ? 'replaceVideo' : 'upload')}
            accept="video/mp4,video/quicktime,video/webm"
            onChoose={upload.start}
          />
          {isUploaded && <Button icon={Trash2} label={t('removeVideo')} onClick={() => onChange(null)} />}
          <span className="caption">{t('uploadHint', { megabytes: LIMITS.videoBytes / 2 ** 20 })}</span>
        </div>
      )}
      <Failure error={upload.error} />
      {!isUploaded && !upload.isRunning && (
        <TextField
          ref={addressRef}
          label={t('address')}
          hint={t('addressHint')}
          inputMode="url"
          autoComplete="off"
          error={error}
          value={videoUrl ?? ''}
          onChange={({ target }) => onChange(target.value.trim() === '' ? null : target.value)}
        />
      )}
      {videoUrl !== null && !isEnabled && <Notice>{t('videosOff')}</Notice>}
    </fieldset>
  );
}
