import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { SignInCode } from '@shared-compliance/contract/auth';
import { SIGN_IN_CODE_DIGITS, SIGN_IN_VALID_MINUTES } from '@shared-compliance/contract/limits';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import * as z from 'zod/mini';
import { Banner, Button, Record, Text, TextField, useT } from '../../components';
import { useAppDispatch } from '../../store/hooks';
import { requestSignInLink, signInWithCode } from '../../store/session/signIn';
import { reasonFor, useAction } from '../shared';

const CodeForm = z.object({ code: SignInCode });

/**
 * It reads the same whether or not the address is invited.
 * @param {{ email: string, notice: import('react').ReactNode, onBack: () => void }} props
 */
export function CodeStep({ email, notice, onBack }) {
  const t = useT();
  const dispatch = useAppDispatch();
  const resend = useAction(() => requestSignInLink(email), t('signIn.resent'));
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: standardSchemaResolver(CodeForm),
    defaultValues: { code: '' },
  });

  const signIn = handleSubmit(async ({ code }) => {
    const outcome = await dispatch(signInWithCode({ email, code }));
    if (outcome.ok) return;
    const reason = outcome.code === 'sign_in_invalid' ? 'signIn.codeWrong' : reasonFor(outcome.code);
    setError('code', { type: 'server', message: t(reason) });
  });

  return (
    <>
      <Text variant="heading" level={2}>
        {t('signIn.sentTitle')}
      </Text>
      {notice || <Banner icon="mail" message={t('signIn.sent', { minutes: SIGN_IN_VALID_MINUTES })} />}
      <Record label={t('signIn.email')} value={email} />
      <TextField
        control={control}
        name="code"
        label={t('signIn.code', { digits: SIGN_IN_CODE_DIGITS })}
        hint={t('signIn.codeHint')}
        invalidMessage={t('signIn.codeInvalid', { digits: SIGN_IN_CODE_DIGITS })}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={() => signIn()}
      />
      <Button label={t('signIn.withCode')} busy={formState.isSubmitting} onPress={() => signIn()} />
      <View>
        <Button compact variant="quiet" label={t('signIn.resend')} {...resend} />
        <Button compact variant="quiet" label={t('signIn.otherAddress')} onPress={onBack} />
      </View>
    </>
  );
}
