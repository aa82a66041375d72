import { signedImageFailed } from '../store/appEvents';
import { useAppDispatch } from '../store/hooks';

/** Returns the `onError` handler of an image with a signed URL. It fetches new URLs. */
export function useSignedUrlRenewal(): () => void {
  const dispatch = useAppDispatch();
  return () => {
    dispatch(signedImageFailed());
  };
}
