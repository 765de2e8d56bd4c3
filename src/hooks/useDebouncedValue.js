import { useEffect, useState } from 'react';

const TYPING_DELAY_MS = 250;

export default function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), TYPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return debouncedValue;
}
