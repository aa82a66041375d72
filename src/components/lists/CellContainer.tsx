import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

interface CellContainerProps extends ViewProps {
  ref?: Ref<View>;
}

/**
 * FlashList's `CellRendererComponent`. A layout event is asynchronous, and FlashList throws when it
 * gets one for an index that the data no longer has. So the event goes to the cell's current
 * handler, and is dropped once the cell is unmounted.
 */
export function CellContainer({ ref, style, onLayout, children }: CellContainerProps) {
  const handlerRef = useRef<ViewProps['onLayout']>(undefined);
  useLayoutEffect(() => {
    handlerRef.current = onLayout;
    return () => {
      handlerRef.current = undefined;
    };
  }, [onLayout]);

  const handleLayout = (event: LayoutChangeEvent) => handlerRef.current?.(event);

  return (
    <View ref={ref} style={style} onLayout={handleLayout}>
      {children}
    </View>
  );
}
