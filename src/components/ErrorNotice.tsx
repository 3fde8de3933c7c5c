import { type ReactElement, useEffect } from 'react';

import { useErrorMessage } from '@/i18n/useErrorMessage';

import { announceMessage } from './announceMessage';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  /** Null and undefined render nothing. */
  error: unknown;
  title?: string;
}

/** Shows and announces the failure of the user's last action. */
export function ErrorNotice({ error, title }: ErrorNoticeProps): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  const message = error == null ? null : getErrorMessage(error);

  useEffect(() => {
    if (message !== null) announceMessage(message);
  }, [message]);

  return message === null ? null : <Notice kind="error" title={title} message={message} />;
}
