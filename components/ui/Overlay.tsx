import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A transparent modal layer that extends under the system bars, open while it is mounted. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
