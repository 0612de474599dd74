import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

/** Calls `onDismiss` as iOS does. The preset's mock never calls it. */
export default function FakeModal({
  visible,
  onDismiss,
  children,
}: ModalProps): ReactElement | null {
  const reportDismissal = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (!visible && Platform.OS === 'ios') {
      reportDismissal();
    }
  }, [visible]);
  return visible ? <View>{children}</View> : null;
}
