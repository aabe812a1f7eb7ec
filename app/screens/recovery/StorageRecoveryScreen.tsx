import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { MessageState } from '@/components/MessageState';
import { RowGroup } from '@/components/RowGroup';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenFrame } from '@/components/ScreenFrame';
import { COMMON_TEXT } from '@/constants/text/common';
import { RECOVERY_TEXT } from '@/constants/text/recovery';
import { EXPORT_TEXT } from '@/constants/text/settings';
import { useRecovery } from '@/hooks/useRecovery';
import type { StorageErrorKind } from '@/lib/db/storageError';

import { RawExportRow, ReadableExportRow, SalvageNotice } from './RecoveryRows';

interface StorageRecoveryScreenProps {
  errorKind: StorageErrorKind;
  onRelaunch(): void;
}

const EMBLEMS = {
  corrupt: { icon: 'file-circle-exclamation', tone: 'warning' },
  newer_version: { icon: 'circle-up', tone: 'primary' },
  full: { icon: 'hard-drive', tone: 'warning' },
  unknown: { icon: 'triangle-exclamation', tone: 'warning' },
} as const;

export function StorageRecoveryScreen({ errorKind, onRelaunch }: StorageRecoveryScreenProps) {
  const recovery = useRecovery();
  const isCorrupt = errorKind === 'corrupt';

  async function startAfresh() {
    if (await recovery.startAfresh()) onRelaunch();
  }

  const mainAction = isCorrupt ? (
    <Button
      label={recovery.preparingType === 'json' ? EXPORT_TEXT.preparing : RECOVERY_TEXT.exportReadable}
      icon="file-export"
      onPress={recovery.exportReadableRecords}
    />
  ) : (
    <Button label={COMMON_TEXT.tryAgain} icon="rotate-right" onPress={onRelaunch} />
  );

  return (
    <ScreenFrame>
      <ScreenBody footer={mainAction}>
        <MessageState {...EMBLEMS[errorKind]} {...RECOVERY_TEXT[errorKind]} />
        <SalvageNotice recovery={recovery} />
        {errorKind === 'unknown' && (
          <RowGroup>
            <ReadableExportRow recovery={recovery} />
            <RawExportRow recovery={recovery} />
          </RowGroup>
        )}
        {isCorrupt && (
          <RowGroup>
            <RawExportRow recovery={recovery} />
            <ListRow
              leading={<IconTile icon="rotate-right" />}
              title={COMMON_TEXT.tryAgain}
              subtitle={RECOVERY_TEXT.tryAgainSummary}
              onPress={onRelaunch}
            />
            <ListRow
              leading={<IconTile icon="trash-can" color="danger" />}
              title={RECOVERY_TEXT.startAfresh}
              titleColor="danger"
              subtitle={RECOVERY_TEXT.startAfreshSummary}
              onPress={startAfresh}
            />
          </RowGroup>
        )}
      </ScreenBody>
    </ScreenFrame>
  );
}
