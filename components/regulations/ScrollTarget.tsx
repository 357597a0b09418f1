import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';

/** An empty view that reports itself once, when it is first laid out and can be scrolled to. */
export function ScrollTarget({ onReady }: { onReady: (view: View | null) => void }): ReactElement {
  const viewRef = useRef<View>(null);
  const hasReportedRef = useRef(false);

  function reportFirstLayout(): void {
    if (!hasReportedRef.current) onReady(viewRef.current);
    hasReportedRef.current = true;
  }

  return <View ref={viewRef} collapsable={false} onLayout={reportFirstLayout} />;
}
