import { showToast } from '../ui/toast';
import { getErrorMessage } from './errors';

export function showErrorToast(error: Error): void {
  showToast(getErrorMessage(error), 'error');
}
