import type { ReactElement } from 'react';

import type { ImportFileResponse } from '@/api/generated';
import { Notice } from '@/components';

import { useImportErrorMessage } from '../useImportErrorMessage';

/** One notice for each cause, with the files that it rejected. */
export function FileErrors({ files }: { files: ImportFileResponse[] }): ReactElement {
  const describeError = useImportErrorMessage();
  const namesByMessage = new Map<string, string[]>();
  for (const file of files.filter(({ errorCode }) => errorCode !== null)) {
    const message = describeError(file);
    namesByMessage.set(message, [...(namesByMessage.get(message) ?? []), file.name]);
  }

  return (
    <>
      {[...namesByMessage].map(([message, names]) => (
        <Notice key={message} kind="error" title={names.join(', ')} message={message} />
      ))}
    </>
  );
}
