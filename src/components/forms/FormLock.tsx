import {useEffect, type ReactElement, type ReactNode} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {Column} from '../layout/Layout';

interface FormLockProps {
  isLocked: boolean;
  children: ReactNode;
}

/** Blocks a form's fields during its request, whose success would report a later edit as saved. */
export function FormLock({isLocked, children}: FormLockProps): ReactElement {
  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);
  // A flattened view would reparent its children when it is unlocked, which crashes Android if the
  // screen closes in the same frame.
  return (
    <Column
      collapsable={false}
      gap="md"
      pointerEvents={isLocked ? 'none' : 'auto'}
      style={isLocked && styles.locked}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({locked: {opacity: 0.6}});
