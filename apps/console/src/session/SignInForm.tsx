import { useMutation } from '@tanstack/react-query';
import { type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { signIn } from '../server/session';
import { Button } from '../ui/Button';
import { errorText } from '../ui/Failure';
import { TextField } from '../ui/Field';
import { useLanguage, useMessages } from '../ui/language';
import { messages } from './messages';

export const RESET_COMMAND = 'curve-sketch reset-password';

export function SignInForm({ children }: { children?: ReactNode }): ReactNode {
  const t = useMessages(messages);
  const language = useLanguage();
  const { register, handleSubmit } = useForm({ defaultValues: { password: '' } });
  const attempt = useMutation({ mutationFn: signIn });
  return (
    <form className="stack" onSubmit={handleSubmit(({ password }) => attempt.mutate(password))}>
      <TextField
        label={t('password')}
        type="password"
        autoComplete="current-password"
        error={attempt.error ? errorText(attempt.error, language) : undefined}
        {...register('password', { required: true })}
      />
      <div className="row">
        <Button type="submit" kind="primary" label={t('signIn')} disabled={attempt.isPending} />
        {children}
      </div>
      <details>
        <summary>{t('forgotten')}</summary>
        <p className="quiet">{t('forgottenText')}</p>
        <pre>{RESET_COMMAND}</pre>
      </details>
    </form>
  );
}
