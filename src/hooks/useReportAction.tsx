import { randomUUID } from 'expo-crypto';

import type { SheetAction } from '../components/modals/ActionSheet';
import { ReportSheet } from '../components/safety/ReportSheet';
import { useSheet } from '../contexts/DialogContext';
import { useSnackbar } from '../contexts/SnackbarContext';
import type { CreateReportRequest, ReportTargetType } from '../services/generated/schema';
import { reportsApi } from '../services/reportsApi';
import { useAppDispatch } from '../store/hooks';
import { useOnlineActionState } from './useOnlineActionState';

/** Returns a function that builds the Report entry of a record's menu. */
export function useReportAction() {
  const dispatch = useAppDispatch();
  const onlineState = useOnlineActionState();
  const showSheet = useSheet();
  const showSnackbar = useSnackbar();

  async function sendReport(request: CreateReportRequest) {
    await dispatch(reportsApi.endpoints.createReport.initiate(request, { track: false })).unwrap();
    showSnackbar({ kind: 'success', message: 'Report sent. Thank you for telling us.' });
  }

  function showReportSheet(targetType: ReportTargetType, targetId: string) {
    // One id for each opening, so a retry after a timeout files no second report.
    const id = randomUUID();
    showSheet((closeSheet) => (
      <ReportSheet
        key={id}
        targetType={targetType}
        onSubmit={(values) => sendReport({ ...values, id, targetType, targetId })}
        onClose={closeSheet}
      />
    ));
  }

  return function createReportAction(targetType: ReportTargetType, targetId: string): SheetAction {
    return {
      label: 'Report',
      icon: 'flag',
      ...onlineState,
      onPress: () => showReportSheet(targetType, targetId),
    };
  };
}
