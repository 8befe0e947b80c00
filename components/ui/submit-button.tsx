import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "./banner";
import { Button } from "./button";
import { Text } from "./text";

interface Props extends Partial<Pick<ComponentProps<typeof Button>, "label" | "icon" | "variant" | "disabled">> {
  form: { submit(): void; isSubmitting: boolean; failure(): string | undefined; mayHideAnError(): boolean };
}

/** A form's main button, under whatever went wrong that no field shows. */
export function SubmitButton({ form, label, ...button }: Props) {
  const { t } = useTranslation();
  const failure = form.failure();
  return (
    <View className="gap-3">
      {!!failure && <Banner tone="danger" message={failure} />}
      {!failure && form.mayHideAnError() && (
        <Text variant="detail" tone="danger" className="text-center">
          {t("checkFields")}
        </Text>
      )}
      <Button {...button} label={label ?? t("save")} busy={form.isSubmitting} onPress={form.submit} />
    </View>
  );
}
