import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

/** While `isPresented` is true, a new modal never appears, as under a system picker on iOS. */
export const fakeSystemView = { isPresented: false };

/** Calls `onShow` and `onDismiss` as the phones do. The preset's mock calls neither. */
export default function FakeModal({
  visible,
  onShow,
  onDismiss,
  children,
}: ModalProps): ReactElement | null {
  const [isDropped] = useState(fakeSystemView.isPresented);
  const reportShow = useEffectEvent(() => onShow?.({} as never));
  const reportDismissal = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (isDropped) {
      return;
    }
    if (visible) {
      reportShow();
    } else if (Platform.OS === 'ios') {
      reportDismissal();
    }
  }, [isDropped, visible]);
  return visible && !isDropped ? <View>{children}</View> : null;
}
