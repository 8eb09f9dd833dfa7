import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback, useRef, useState } from "react";
import { type LayoutRectangle, View } from "react-native";
import { dismissNotice, useNoticeSpot } from "@/lib/notify";

const MARGIN = 8;

/** On the next screen, that place holds something else. */
function leaveSpot(): void {
  dismissNotice();
  useNoticeSpot.setState({ spot: null });
}

/** While its screen is open, notices show at the top of the view that holds it. */
export function NoticeSpot(): ReactNode {
  const area = useRef<View>(null);
  const [layout, setLayout] = useState<LayoutRectangle>();
  useFocusEffect(
    useCallback(() => {
      let isOpen = true;
      if (layout)
        area.current?.measureInWindow((x, y, width) => {
          if (isOpen && width > 0) useNoticeSpot.setState({ spot: { x, y: y + MARGIN, width } });
        });
      return () => {
        isOpen = false;
      };
    }, [layout]),
  );
  useFocusEffect(useCallback(() => leaveSpot, []));
  return (
    <View
      ref={area}
      collapsable={false}
      pointerEvents="none"
      className="absolute inset-0"
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    />
  );
}
