import Download from 'lucide-react-native/icons/download';
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../state/hooks';
import { importLayouts } from '../../state/layoutTransfer';
import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/formatCount';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';

function describeImport(layoutCount: number, renamedCount: number): string {
  const summary = `Imported ${formatCount(layoutCount, 'layout')}`;
  return renamedCount === 0 ? summary : `${summary}. Renamed ${renamedCount} to keep yours.`;
}

/** Imports a file, and explains in a sheet why one was refused. */
export function ImportButton({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const dispatch = useAppDispatch();
  const { showToast } = useServices();
  const [isImporting, setIsImporting] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  async function importFile(): Promise<void> {
    setFailureMessage(null);
    setIsImporting(true);
    const outcome = await dispatch(importLayouts());
    setIsImporting(false);
    if (outcome.status === 'failed') setFailureMessage(outcome.failureMessage);
    if (outcome.status === 'imported')
      showToast(describeImport(outcome.layouts.length, outcome.renamedCount));
  }

  return (
    <>
      <Button
        label="Import"
        icon={Download}
        tone="plain"
        isCompact
        // The system picker rejects a second request while one is open.
        disabled={isImporting}
        onPress={importFile}
        style={style}
      />
      {failureMessage !== null && (
        <Sheet title="Nothing was imported" onClose={() => setFailureMessage(null)}>
          <Notice icon={FileX} iconColor="danger" message={failureMessage} />
          <Button label="Choose another file" tone="primary" onPress={importFile} />
        </Sheet>
      )}
    </>
  );
}
