import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWideLayout } from "@/hooks/use-wide-layout";
import { useIsCovered } from "@/lib/feedback/layers";
import { IconButton } from "./button";
import { FeedbackLayer } from "./feedback-layer";
import { Overlay } from "./overlay";
import { BarText, MaxTextScale, Text } from "./text";

interface Props {
  title: string;
  /** True unless given, for a sheet that is mounted only while it is open. */
  visible?: boolean;
  onClose(): void;
  /** False for a sheet that holds its own list: it is then tall, and has no padding. */
  scroll?: boolean;
  children: ReactNode;
}

export function Sheet({ title, visible = true, onClose, scroll = true, children }: Props) {
  const { t } = useTranslation();
  const wide = useWideLayout();
  const insets = useSafeAreaInsets();
  const covered = useIsCovered();
  if (!visible || covered) return null;

  return (
    <Overlay fades label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-call-ground/60">
        <View
          className={clsx("flex-1 items-center", wide ? "justify-center pb-8" : "justify-end")}
          style={{ paddingTop: insets.top + 32 }}
        >
          <View
            aria-hidden
            className="absolute inset-0"
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => onClose()}
          />
          <View
            className={clsx(
              "w-full max-w-lg shrink overflow-hidden border border-muted/30 bg-background",
              wide ? "rounded-[20px]" : "rounded-t-[20px]",
              !scroll && "h-[640px]",
            )}
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center py-2 pl-5 pr-2">
              <BarText>
                <Text role="heading" variant="heading" numberOfLines={2} className="flex-1">
                  {title}
                </Text>
              </BarText>
              <IconButton worksOffline icon="close" color="muted" label={t("close")} onPress={onClose} />
            </View>
            {/* A sheet may be opened from a bar, whose limit is not its own. */}
            <MaxTextScale value={undefined}>
              {scroll ? (
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-4 pb-5 pt-1">
                  {children}
                </ScrollView>
              ) : (
                <View className="flex-1">{children}</View>
              )}
            </MaxTextScale>
          </View>
        </View>
      </KeyboardAvoidingView>
      <FeedbackLayer />
    </Overlay>
  );
}
