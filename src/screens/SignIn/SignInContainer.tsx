import {useState, type ReactElement} from 'react';
import {showErrorToast, showSuccessToast} from '../../components/toast';
import {useAppDispatch} from '../../hooks/useStore';
import {useRequestCodeMutation} from '../../services/account.api';
import {getErrorMessage} from '../../services/problem';
import {signIn} from '../../services/session';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';

export function SignInContainer(): ReactElement {
  const dispatch = useAppDispatch();
  const [requestCode, {isLoading: isRequestingCode}] = useRequestCodeMutation();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function sendCode(enteredEmail: string): Promise<void> {
    await requestCode({email: enteredEmail}).unwrap();
    setEmail(enteredEmail);
    setIsCodeSent(true);
  }

  async function resendCode(): Promise<void> {
    const {error} = await requestCode({email});
    if (error) {
      showErrorToast(getErrorMessage(error));
    } else {
      showSuccessToast('We sent you a new code.');
    }
  }

  if (!isCodeSent) {
    return <EmailStep initialEmail={email} onSubmit={sendCode} />;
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
