import { FullScreenMessage } from '../../components/common/FullScreenMessage';
import { baseApi } from '../../services/baseApi';
import { useAppDispatch } from '../../store/hooks';

export function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const dispatch = useAppDispatch();

  function handleRestart() {
    // A cached response that caused the error would cause it again.
    dispatch(baseApi.util.resetApiState());
    onRestart();
  }

  return (
    <FullScreenMessage
      icon="construct"
      tone="warning"
      title="Something went wrong"
      message="Covestly ran into a problem. Your plans, documents and messages are safe."
      action={{ label: 'Try again', onPress: handleRestart }}
    />
  );
}
