import { create } from 'zustand';
import { getErrorMessage } from '../api/requestError.ts';
import type { IconName } from '../components/Icon.tsx';
import type { ColorName } from '../config/theme.ts';
import { playErrorHaptic, playSuccessHaptic } from '../utils/haptics.ts';

export interface Toast {
  icon: IconName;
  iconColor?: ColorName;
  title?: string;
  message: string;
  onPress?: () => void;
  /** Shown at the bottom of the screen, where touches pass through it, instead of over the header. */
  isConfirmation?: boolean;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function showSuccessToast(message: string): void {
  playSuccessHaptic();
  showToast({ icon: 'checkmark-circle', iconColor: 'success', message, isConfirmation: true });
}

export function showFailureToast(content: Omit<Toast, 'icon' | 'iconColor'>): void {
  playErrorHaptic();
  showToast({ icon: 'alert-circle', iconColor: 'danger', ...content });
}

export function showErrorToast(error: unknown): void {
  showFailureToast({ message: getErrorMessage(error) });
}
