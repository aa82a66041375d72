import { useAppDispatch } from '../store/hooks';
import { signedImageFailed } from '../store/refetchListeners';

/** Returns the `onError` handler of an image with a signed URL. It fetches new URLs. */
export function useSignedUrlRenewal(): () => void {
  const dispatch = useAppDispatch();
  return () => {
    dispatch(signedImageFailed());
  };
}
