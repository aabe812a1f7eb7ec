import { useState } from 'react';

import { Button } from '@/components/Button';
import { DialogHost } from '@/components/DialogHost';
import { MessageState } from '@/components/MessageState';
import { RowGroup } from '@/components/RowGroup';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenFrame } from '@/components/ScreenFrame';
import { COMMON_TEXT } from '@/constants/text/common';
import { RECOVERY_TEXT } from '@/constants/text/recovery';
import { createDialogStore, DialogStoreContext, useDialogStore } from '@/contexts/dialogStore';
import { useRecovery } from '@/hooks/useRecovery';

import { ReadableExportRow, SalvageNotice } from './RecoveryRows';

/** Has a dialog store of its own, because the app's may hold a dialog of the screen that failed. */
export function RenderErrorScreen({ onRetry }: { onRetry(): void }) {
  const appDialogStore = useDialogStore();
  const [dialogStore] = useState(createDialogStore);

  function retryRender() {
    appDialogStore.getState().dialog?.closeDialog(null);
    onRetry();
  }

  return (
    <DialogStoreContext value={dialogStore}>
      <ScreenFrame>
        <ScreenBody footer={<Button label={COMMON_TEXT.tryAgain} icon="rotate-right" onPress={retryRender} />}>
          <MessageState
            icon="screwdriver-wrench"
            tone="warning"
            title={RECOVERY_TEXT.renderErrorTitle}
            message={RECOVERY_TEXT.renderErrorMessage}
          />
          <ExportSection />
        </ScreenBody>
      </ScreenFrame>
      <DialogHost />
    </DialogStoreContext>
  );
}

/** If Home fails on every attempt, Settings is unreachable and this is the only export. */
function ExportSection() {
  const recovery = useRecovery();

  return (
    <>
      <SalvageNotice recovery={recovery} />
      <RowGroup>
        <ReadableExportRow recovery={recovery} />
      </RowGroup>
    </>
  );
}
