import { useState } from 'react';

import { signInRequestChanged, useClientDispatch } from '@/store';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { useSignInRequest } from './sign-in';

export function SignInScreen() {
  const dispatch = useClientDispatch();
  const request = useSignInRequest();
  const [previousEmail, setPreviousEmail] = useState('');

  if (!request) return <EmailStep initialEmail={previousEmail} />;

  const editEmail = () => {
    setPreviousEmail(request.email);
    dispatch(signInRequestChanged(null));
  };
  return <CodeStep {...request} onBack={editEmail} />;
}
