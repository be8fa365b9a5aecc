import { useCallback, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { DialogContext } from '../hooks/useDialog';
import { layout } from '../theme';

/**
 * Draws dialogs inside a screen. React Native's Modal is not used: iOS may never show one that comes or
 * goes together with another modal, and the controls under it are then dead.
 */
export function DialogHost({ children }) {
  const [dialog, setDialog] = useState(null);
  const isOpen = dialog !== null;
  const show = useCallback((element) => {
    Keyboard.dismiss();
    setDialog(element);
  }, []);
  const close = useCallback(() => setDialog(null), []);
  const controls = useMemo(() => ({ isOpen, show, close }), [isOpen, show, close]);
  const covered = isOpen && { inert: true, 'aria-hidden': true };
  return (
    <DialogContext value={controls}>
      <View style={layout.fill}>
        <View style={layout.fill} collapsable={false} {...covered}>
          {children}
        </View>
        {dialog}
      </View>
    </DialogContext>
  );
}
