import {useEffect, useRef} from 'react';

/** Calls `onDismiss` after it closes, as iOS does. The Jest preset's mock never does. */
export function FakeModal({visible = true, onDismiss, children}) {
  const wasVisible = useRef(visible);

  useEffect(() => {
    if (wasVisible.current && !visible) {
      onDismiss?.();
    }
    wasVisible.current = visible;
  }, [onDismiss, visible]);

  return visible ? children : null;
}
