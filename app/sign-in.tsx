import { type ReactElement, useState } from 'react';

import { CodeForm } from '@/components/auth/CodeForm';
import { EmailForm } from '@/components/auth/EmailForm';

export default function SignInScreen(): ReactElement {
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });

  return isCodeSent ? (
    <CodeForm email={email} onChangeEmail={() => setProgress({ email, isCodeSent: false })} />
  ) : (
    <EmailForm
      defaultEmail={email}
      onCodeSent={(recipient) => setProgress({ email: recipient, isCodeSent: true })}
    />
  );
}
