import { useEffect, useEffectEvent, useId } from 'react';
import { registerModal } from '../stores/modalStore.ts';
import { useHardwareBack } from './useHardwareBack.ts';

/**
 * For a modal that renders above the navigator. While it is mounted, screen readers skip the screens, and Android's
 * back button, a link or a tapped notification calls `onClose`. Returns the modal's id in the modal store.
 */
export function useModalRegistration(onClose: () => void): string {
  const id = useId();
  const closeModal = useEffectEvent(onClose);
  useHardwareBack(onClose);
  useEffect(() => registerModal({ id, close: () => closeModal() }), [id]);
  return id;
}
