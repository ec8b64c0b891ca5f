import {useState, type ReactElement} from 'react';
import {v4 as generateUuid} from 'uuid';
import {showSuccessToast} from '../../components/toast';
import {reportFailure} from '../../hooks/reportFailure';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {hasProblemCode} from '../../services/problem';
import {useRequestCodeMutation} from '../../services/session/account.api';
import {
  pendingSignInChanged,
  selectPendingInvite,
  selectPendingSignIn,
} from '../../services/session/onboarding.slice';
import {signIn} from '../../services/session/session';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';

/** After these failures, the user may have a code all the same. */
const UNCERTAIN_PROBLEM_CODES = ['network_error', 'email_delayed', 'rate_limited'];

export function SignInContainer(): ReactElement {
  const dispatch = useAppDispatch();
  const isInvited = useAppSelector(selectPendingInvite) !== null;
  const pendingSignIn = useAppSelector(selectPendingSignIn);
  const [requestCode, codeRequest] = useRequestCodeMutation();
  const [previousEmail, setPreviousEmail] = useState('');

  function openCodeStep(email: string, isCodeSent: boolean): void {
    dispatch(pendingSignInChanged({email, isCodeSent, attemptId: generateUuid()}));
  }

  async function sendCode(email: string): Promise<void> {
    await requestCode({email}).unwrap();
    openCodeStep(email, true);
  }

  if (!pendingSignIn) {
    const mayHaveCode = UNCERTAIN_PROBLEM_CODES.some(code =>
      hasProblemCode(codeRequest.error, code),
    );
    const requestedEmail = codeRequest.originalArgs?.email ?? '';
    return (
      <EmailStep
        initialEmail={previousEmail}
        isInvited={isInvited}
        onSubmit={sendCode}
        onEnterCode={mayHaveCode ? () => openCodeStep(requestedEmail, false) : undefined}
      />
    );
  }
  const {email, attemptId, isCodeSent} = pendingSignIn;

  async function resendCode(): Promise<boolean> {
    const isSent = await reportFailure(requestCode({email}));
    if (isSent) {
      showSuccessToast('We sent you a new code.');
    }
    return isSent;
  }

  function changeEmail(): void {
    setPreviousEmail(email);
    dispatch(pendingSignInChanged(null));
  }

  return (
    <CodeStep
      subtitle={
        isCodeSent
          ? `We sent a six-digit code to ${email}.`
          : `Enter the latest code that reached ${email}.`
      }
      isResending={codeRequest.isLoading}
      onSubmit={code => dispatch(signIn({email, code, attemptId}))}
      onResend={resendCode}
      onChangeEmail={changeEmail}
    />
  );
}
