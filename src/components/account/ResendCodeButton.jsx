import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import useFeedback from '../../hooks/useFeedback';
import { useRequestCodeMutation } from '../../store/accountEndpoints';
import { getErrorMessage } from '../../utils/errorMessages';
import { ACCOUNT_ERROR_MESSAGES } from '../../utils/syncText';
import TextButton from '../common/TextButton';

// A new code cancels the previous one, which may still be on its way.
const RESEND_DELAY_MS = 30_000;

export default function ResendCodeButton({ email, onResend }) {
  const { showMessage } = useFeedback();
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  const remainingSeconds = Math.ceil((sentAt + RESEND_DELAY_MS - now) / millisecondsInSecond);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    const timer = isWaiting && setInterval(() => setNow(Date.now()), millisecondsInSecond);
    return () => clearInterval(timer);
  }, [isWaiting]);

  async function resendCode() {
    const { error } = await requestCode(email);
    if (error) {
      showMessage(getErrorMessage(error, ACCOUNT_ERROR_MESSAGES));
      return;
    }
    setSentAt(Date.now());
    setNow(Date.now());
    showMessage('New code sent');
    onResend();
  }

  return (
    <TextButton
      label={isWaiting ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
      color={isWaiting || isLoading ? 'onSurfaceVariant' : 'primary'}
      disabled={isWaiting || isLoading}
      onPress={resendCode}
    />
  );
}
