import { failureText, NewPasswordSchema, type PasswordRequest } from '@curve-sketch/content/api';
import { LIMITS } from '@curve-sketch/content/documents';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { Button } from '../ui/Button';
import { Failure } from '../ui/Failure';
import { TextField } from '../ui/Field';
import { useLanguage, useMessages } from '../ui/language';
import { messages } from './messages';

interface NewPasswordFormProps {
  /** Whether there is a password already, which is then asked for. */
  readonly replaces: boolean;
  readonly onSubmit: (passwords: PasswordRequest) => Promise<void>;
  readonly children?: ReactNode;
}

export function NewPasswordForm({ replaces, onSubmit, children }: NewPasswordFormProps): ReactNode {
  const t = useMessages(messages);
  const language = useLanguage();
  const {
    register,
    handleSubmit,
    formState: { errors },
  } = useForm({ defaultValues: { current: '', password: '', repeat: '' } });
  const attempt = useMutation({ mutationFn: onSubmit });
  return (
    <form className="stack" onSubmit={handleSubmit(({ current, password }) => attempt.mutate({ current, password }))}>
      {replaces && (
        <TextField label={t('current')} type="password" autoComplete="current-password" {...register('current')} />
      )}
      <TextField
        label={t('newPassword')}
        hint={t('newPasswordHint', { length: LIMITS.passwordMinLength })}
        type="password"
        autoComplete="new-password"
        error={errors.password && failureText({ code: 'weakPassword' }, language)}
        {...register('password', { validate: (password) => v.is(NewPasswordSchema, password) })}
      />
      <TextField
        label={t('repeat')}
        type="password"
        autoComplete="new-password"
        error={errors.repeat && t('differs')}
        {...register('repeat', { validate: (repeat, { password }) => repeat === password })}
      />
      <Failure error={attempt.error} />
      <div className="row">
        <Button
          type="submit"
          kind="primary"
          label={t(replaces ? 'changePassword' : 'setPassword')}
          disabled={attempt.isPending}
        />
        {children}
      </div>
    </form>
  );
}
