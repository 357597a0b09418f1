import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';

import { DeleteSheet, type DeleteSheetProps } from './DeleteSheet';

export function DeleteButton({
  label,
  ...sheetProps
}: Omit<DeleteSheetProps, 'onClose'> & { label: string }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        color="danger"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeleteSheet {...sheetProps} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
