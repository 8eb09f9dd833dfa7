import { type Href, router } from "expo-router";
import { ArrowLeftIcon } from "phosphor-react-native/src/icons/ArrowLeft";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { KeyboardScroll } from "@/lib/keyboardViews";
import { commonStrings } from "@/lib/strings";
import { useIsSideways } from "@/lib/useFormFactor";
import { useStrings } from "@/lib/useStrings";

interface Props {
  title: string;
  subtitle?: string;
  /** The parent route. Gives the header a Back button, which also works after a deep link. */
  back?: Href;
  /** At the right of the header. */
  action?: ReactNode;
  /** For content that scrolls by itself, such as a list. */
  fixed?: boolean;
  children: ReactNode;
}

const COLUMN = "w-full max-w-5xl self-center";

export function Screen({ title, subtitle, back, action, fixed, children }: Props): ReactNode {
  const t = useStrings(commonStrings);
  const isSideways = useIsSideways();
  return (
    <View className="bg-gray-2 flex-1">
      <View className="border-gray-6 border-b">
        <View
          className={`${COLUMN} flex-row items-center gap-2 px-4 ${isSideways ? "min-h-12 py-0.5" : "min-h-16 py-2"}`}
        >
          {back && (
            <Button
              label={t("back")}
              icon={ArrowLeftIcon}
              layout="icon"
              look="quiet"
              className="-ml-2"
              onPress={() => router.dismissTo(back)}
            />
          )}
          <View
            className={`flex-1 ${isSideways ? "flex-row flex-wrap items-baseline gap-x-3" : "flex-col"}`}
          >
            <Text variant="title" role="heading" aria-level={1}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" tone="muted">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {action}
        </View>
      </View>
      {fixed ? (
        <View className={`${COLUMN} flex-1`}>{children}</View>
      ) : (
        <KeyboardScroll keyboardShouldPersistTaps="handled" tabIndex={0}>
          <View className={`${COLUMN} gap-4 p-4`}>{children}</View>
        </KeyboardScroll>
      )}
    </View>
  );
}
