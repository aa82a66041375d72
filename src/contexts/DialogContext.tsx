import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { ActionSheet, type ActionSheetOptions } from '../components/modals/ActionSheet';
import {
  ConfirmationDialog,
  type ConfirmationOptions,
} from '../components/modals/ConfirmationDialog';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { useSession } from '../hooks/useSession';
import { OverlayProvider } from './OverlayContext';

type SheetRenderer = (closeSheet: () => void) => ReactNode;

interface Dialogs {
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
  showActionSheet: (options: ActionSheetOptions) => void;
  showSheet: (renderSheet: SheetRenderer) => void;
}

interface PendingConfirmation {
  options: ConfirmationOptions;
  resolve: (isConfirmed: boolean) => void;
}

const DialogContext = createContext<Dialogs | null>(null);

/** Hosts the app's one confirmation dialog and one action sheet, and every screen's sheets. */
export function DialogProvider({ children }: PropsWithChildren) {
  const [confirmation, setConfirmation] = useState<PendingConfirmation | null>(null);
  const [actionSheet, setActionSheet] = useState<ActionSheetOptions | null>(null);
  const [sheet, setSheet] = useState<ReactNode>(null);

  const dialogs = useMemo<Dialogs>(
    () => ({
      requestConfirmation: (options) =>
        new Promise((resolve) =>
          setConfirmation((replacedConfirmation) => {
            replacedConfirmation?.resolve(false);
            return { options, resolve };
          }),
        ),
      showActionSheet: setActionSheet,
      showSheet: (renderSheet) => setSheet(renderSheet(() => setSheet(null))),
    }),
    [],
  );

  // A session can end at any moment, and an open dialog names that member's records.
  const userId = useSession().user?.id;
  useEffect(
    () => () => {
      setSheet(null);
      setActionSheet(null);
      setConfirmation(null);
    },
    [userId],
  );

  function handleResult(isConfirmed: boolean) {
    confirmation?.resolve(isConfirmed);
    setConfirmation(null);
  }

  return (
    <DialogContext value={dialogs}>
      <OverlayProvider>
        {children}
        {sheet}
        {actionSheet && <ActionSheet {...actionSheet} onClose={() => setActionSheet(null)} />}
        {confirmation && <ConfirmationDialog {...confirmation.options} onResult={handleResult} />}
      </OverlayProvider>
    </DialogContext>
  );
}

/** Returns a function that opens a dialog and resolves to whether the member confirmed. */
export function useConfirmation() {
  return useRequiredContext(DialogContext, 'DialogProvider').requestConfirmation;
}

/** Returns a function that opens a sheet of actions. */
export function useActionSheet() {
  return useRequiredContext(DialogContext, 'DialogProvider').showActionSheet;
}

/** Returns a function that opens a sheet from a handler. It outlives a recycled list row. */
export function useSheet() {
  return useRequiredContext(DialogContext, 'DialogProvider').showSheet;
}
