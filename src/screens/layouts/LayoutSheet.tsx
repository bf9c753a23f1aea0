import { useState, type ReactElement } from 'react';

import type { Layout } from '../../model/layout';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { deleteLayout, selectCurrentLayout } from '../../state/layoutsSlice';
import { Confirmation } from '../../ui/Confirmation';
import { Sheet } from '../../ui/Sheet';

import { LayoutOptions } from './LayoutOptions';
import { RenameForm } from './RenameForm';

type Step = 'options' | 'rename' | 'delete';

type LayoutSheetProps = { layout: Layout; onPlay: (layout: Layout) => void; onClose: () => void };

/** The steps share one sheet: Android shows the keyboard for `autoFocus` only in a window that has focus. */
export function LayoutSheet({ layout, onPlay, onClose }: LayoutSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const isCurrent = useAppSelector(selectCurrentLayout).id === layout.id;
  const [step, setStep] = useState<Step>('options');

  const titles: Record<Step, string> = {
    options: layout.name,
    rename: 'Rename layout',
    delete: `Delete “${layout.name}”?`,
  };

  function confirmDeletion(): void {
    dispatch(deleteLayout(layout.id));
    onClose();
  }

  return (
    <Sheet title={titles[step]} onClose={onClose}>
      {step === 'options' && (
        <LayoutOptions
          layout={layout}
          onPlay={onPlay}
          onRename={() => setStep('rename')}
          onDelete={() => setStep('delete')}
          onClose={onClose}
        />
      )}
      {step === 'rename' && <RenameForm layout={layout} onRenamed={onClose} />}
      {step === 'delete' && (
        <Confirmation
          message={`This can't be undone.${isCurrent ? ' Classic becomes your current layout.' : ''}`}
          confirmLabel="Delete layout"
          onConfirm={confirmDeletion}
          onCancel={onClose}
        />
      )}
    </Sheet>
  );
}
