import { useServices } from '../../services/services-context';
import { useShowSnackbar } from '../../ui/snackbar';

/** Returns a function that opens the share sheet, reports a failure to the user, and never rejects. */
export function useShareText(): (text: string) => Promise<void> {
  const { textSharing } = useServices();
  const showSnackbar = useShowSnackbar();
  return (text) => textSharing.shareText(text).catch(() => showSnackbar({ message: 'Couldn’t share, try again' }));
}
