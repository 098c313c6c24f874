import { createContext, type Dispatch, type SetStateAction, useContext, useEffect } from 'react';

/** Sets the number of fields that are keeping the form from being submitted. */
export const SubmitLockContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Disables the submit button of the surrounding `FormScreen` while `isLocked` is true. */
export function useSubmitLock(isLocked: boolean): void {
  const setLockCount = useContext(SubmitLockContext);
  useEffect(() => {
    if (!isLocked) return;
    setLockCount?.((lockCount) => lockCount + 1);
    return () => setLockCount?.((lockCount) => lockCount - 1);
  }, [isLocked, setLockCount]);
}
