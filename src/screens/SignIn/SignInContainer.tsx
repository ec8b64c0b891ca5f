import {useState, type ReactElement} from 'react';
import {showSuccessToast} from '../../components/toast';
import {reportFailure} from '../../hooks/reportFailure';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useRequestCodeMutation} from '../../services/session/account.api';
import {selectPendingInvite} from '../../services/session/onboarding.slice';
import {signIn} from '../../services/session/session';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';

export function SignInContainer(): ReactElement {
  const dispatch = useAppDispatch();
  const isInvited = useAppSelector(selectPendingInvite) !== null;
  const [requestCode, {isLoading: isRequestingCode}] = useRequestCodeMutation();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function sendCode(enteredEmail: string): Promise<void> {
    await requestCode({email: enteredEmail}).unwrap();
    setEmail(enteredEmail);
    setIsCodeSent(true);
  }

  async function resendCode(): Promise<boolean> {
    const isSent = await reportFailure(requestCode({email}));
    if (isSent) {
      showSuccessToast('We sent you a new code.');
    }
    return isSent;
  }

  if (!isCodeSent) {
    return <EmailStep initialEmail={email} isInvited={isInvited} onSubmit={sendCode} />;
  }
  return (
    <CodeStep
      email={email}
      isResending={isRequestingCode}
      onSubmit={code => dispatch(signIn({email, code}))}
      onResend={resendCode}
      onChangeEmail={() => setIsCodeSent(false)}
    />
  );
}
