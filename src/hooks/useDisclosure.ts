import {useMemo, useState} from 'react';

interface Disclosure {
  isOpen: boolean;
  onOpen: () => void;
  onClose: () => void;
}

/** The open state of a sheet or dialog. Spread it onto the component. */
export function useDisclosure(): Disclosure {
  const [isOpen, setIsOpen] = useState(false);
  return useMemo(
    () => ({isOpen, onOpen: () => setIsOpen(true), onClose: () => setIsOpen(false)}),
    [isOpen],
  );
}
