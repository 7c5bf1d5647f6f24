import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { requestLink } from '@shared-compliance/contract/auth';
import { useForm } from 'react-hook-form';
import { Button, Text, TextField, useT } from '../../components';
import { useAppDispatch } from '../../store/hooks';
import { requestSignInLink } from '../../store/session/signIn';
import { reasonFor } from '../shared';

/** @param {{ email: string, notice: import('react').ReactNode, onSent: (email: string) => void }} props */
export function EmailStep({ email, notice, onSent }) {
  const t = useT();
  const dispatch = useAppDispatch();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: standardSchemaResolver(requestLink.body),
    defaultValues: { email },
  });
  const send = handleSubmit(async (values) => {
    const outcome = await dispatch(requestSignInLink(values.email));
    if (outcome.ok) onSent(values.email);
    else setError('email', { type: 'server', message: t(reasonFor(outcome.code)) });
  });
  return (
    <>
      <Text variant="heading" level={2}>
        {t('signIn.title')}
      </Text>
      {notice}
      <TextField
        control={control}
        name="email"
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        invalidMessage={t('signIn.emailInvalid')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => send()}
      />
      <Button label={t('signIn.send')} busy={formState.isSubmitting} onPress={() => send()} />
    </>
  );
}
