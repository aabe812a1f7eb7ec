import { Button } from '@/components/Button';
import type { StorageErrorKind } from '@/lib/db/storageError';

export function StorageRecoveryScreen({ errorKind, onRelaunch }: { errorKind: StorageErrorKind; onRelaunch(): void }) {
  return <Button label={errorKind} onPress={onRelaunch} />;
}
