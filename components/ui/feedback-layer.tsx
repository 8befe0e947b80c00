import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { dismissQuestion, useQuestion } from "@/lib/feedback/confirm";
import { useIsTopLayer } from "@/lib/feedback/layers";
import { Button } from "./button";
import { Overlay } from "./overlay";
import { Text } from "./text";
import { Toast } from "./toast";

function Question() {
  const { t } = useTranslation();
  const asked = useQuestion((state) => state.asked);
  const { top, bottom } = useSafeAreaInsets();
  if (!asked) return null;
  return (
    <Overlay label={asked.title} onClose={dismissQuestion}>
      <View
        className="flex-1 items-center justify-center bg-call-ground/60 px-6"
        style={{ paddingTop: top + 24, paddingBottom: bottom + 24 }}
      >
        <View className="max-h-full w-full max-w-sm rounded-[20px] border border-muted/30 bg-surface">
          <ScrollView contentContainerClassName="gap-2 p-5">
            <Text role="heading" variant="heading">
              {asked.title}
            </Text>
            {!!asked.message && <Text tone="muted">{asked.message}</Text>}
            <View className="mt-3 flex-col-reverse gap-2">
              <Button worksOffline variant="secondary" label={asked.cancel ?? t("cancel")} onPress={dismissQuestion} />
              <Button
                worksOffline
                variant={asked.destructive ? "destructive" : "primary"}
                label={asked.action}
                onPress={() => asked.answer(true)}
              />
            </View>
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

/** Draws `showToast` and `confirm`. The root has one, and so has each sheet. */
export function FeedbackLayer() {
  if (!useIsTopLayer()) return null;
  return (
    <>
      <Toast />
      <Question />
    </>
  );
}
