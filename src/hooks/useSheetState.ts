import { useEffect, useState } from 'react';
import { selectHasSaveError, useAppSelector } from '../../libs/redux';

/** The sheet closes when a write fails, because it would cover the error banner. */
export function useSheetState() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasSaveError = useAppSelector(selectHasSaveError);
  useEffect(() => {
    if (hasSaveError) {
      setIsSheetOpen(false);
    }
  }, [hasSaveError]);
  return {
    isSheetOpen,
    openSheet: () => setIsSheetOpen(true),
    closeSheet: () => setIsSheetOpen(false),
  };
}
