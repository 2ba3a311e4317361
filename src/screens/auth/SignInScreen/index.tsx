import {useState, type ReactElement} from 'react';
import {useSessionStore} from '../../../store/sessionStore';
import type {SentCode} from '../../../utils/hooks/Account/useSignIn';
import {CodeStep} from './components/CodeStep';
import {NameStep} from './components/NameStep';
import {PhoneStep} from './components/PhoneStep';

function PhoneVerification(): ReactElement {
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [isEditingPhone, setIsEditingPhone] = useState(true);

  function showCodeStep(code: SentCode): void {
    setSentCode(code);
    setIsEditingPhone(false);
  }

  return sentCode && !isEditingPhone ? (
    <CodeStep
      sentCode={sentCode}
      onCodeSent={showCodeStep}
      onChangePhone={() => setIsEditingPhone(true)}
    />
  ) : (
    <PhoneStep lastSentCode={sentCode} onCodeSent={showCodeStep} />
  );
}

export function SignInScreen(): ReactElement {
  const needsName = useSessionStore(state => state.status === 'needsName');
  return needsName ? <NameStep /> : <PhoneVerification />;
}
