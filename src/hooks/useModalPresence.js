import { createContext, useContext, useEffect } from 'react';

export const ModalCountContext = createContext(() => {});

/** Hides the screens from TalkBack while the calling sheet or dialog is mounted. */
export default function useModalPresence() {
  const setModalCount = useContext(ModalCountContext);

  useEffect(() => {
    setModalCount(count => count + 1);
    return () => setModalCount(count => count - 1);
  }, [setModalCount]);
}
