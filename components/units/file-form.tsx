import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { unitsApi, type ImportPreview, type ImportResult } from "@shared/units/api";
import { Banner, Button, Card, CardRow, Tag, Text } from "@/components/ui";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { messageOf, RequestError } from "@/lib/api/errors";
import { confirm } from "@/lib/feedback/confirm";
import { useWrite } from "@/lib/queries/hooks";
import { useStanding } from "@/lib/session/me";
import { useChosenFile } from "@/lib/units/chosen-file";
import { ImportProgress } from "./import-progress";

// Not translated: the server reads these very headings.
const CONDOMINIUM_EXAMPLE = [
  ["label", "email"],
  ["1A", "ana@example.com"],
  ["1B", ""],
];
const HOTEL_EXAMPLE = [
  ["label", "kind"],
  ["101", ""],
  ["Spa", "service"],
];

export function FileForm({ onImported }: { onImported(result: ImportResult): void }) {
  const { t } = useTranslation("units", { keyPrefix: "file" });
  const { id, type } = useStanding().site;
  const { choose, file, error, checking } = useChosenFile(id);
  const store = useWrite(unitsApi.import, { refreshes: ["units"], onSuccess: onImported });
  useLeaveGuard(store.isPending && !!file?.preview.emails, () =>
    confirm({ ...t("leave", { returnObjects: true }), destructive: true }),
  );

  if (store.isPending) return <ImportProgress />;
  if (!file) {
    return (
      <>
        {error && <FileProblems error={error} />}
        <Card padded>
          <Text>{t("about")}</Text>
          <ExampleTable rows={type === "hotel" ? HOTEL_EXAMPLE : CONDOMINIUM_EXAMPLE} />
          <Text variant="detail">{t(type === "hotel" ? "optionalInHotel" : "optional")}</Text>
        </Card>
        <Button icon="upload-file" label={t("choose")} busy={checking} onPress={choose} />
      </>
    );
  }
  const { created, unchanged, emails } = file.preview;
  const counts = [t("counts", { created, unchanged }), emails > 0 && t("emails", { count: emails })];
  return (
    <>
      <Banner icon="description" title={file.name} message={counts.filter(Boolean).join(" · ")} />
      <Button
        label={t("action")}
        disabled={created + emails === 0}
        onPress={() => store.mutate({ params: { id }, body: file.body })}
      />
      <FirstRows preview={file.preview} />
      <Button variant="plain" label={t("chooseAnother")} onPress={choose} />
    </>
  );
}

function ExampleTable({ rows }: { rows: string[][] }) {
  return (
    <Card>
      {rows.map(([label, other], index) => (
        <View key={label} className={clsx("flex-row gap-3 px-3 py-1.5", index === 0 && "bg-background")}>
          <Text variant="detail" tone="foreground" className="flex-1">
            {label}
          </Text>
          <Text variant="detail" tone="foreground" className="flex-[2]">
            {other}
          </Text>
        </View>
      ))}
    </Card>
  );
}

function FileProblems({ error }: { error: Error }) {
  const { t } = useTranslation("units", { keyPrefix: "file" });
  const badLines = Object.entries(error instanceof RequestError ? error.fields : {});
  if (badLines.length === 0) return <Banner tone="danger" message={messageOf(error)} />;
  return (
    <Banner
      tone="danger"
      title={t("refused")}
      message={badLines.map(([line, message]) => t("badLine", { line, message })).join("\n")}
    />
  );
}

function FirstRows({ preview: { firstRows, created, unchanged } }: { preview: ImportPreview }) {
  const { t } = useTranslation("units");
  const more = created + unchanged - firstRows.length;
  return (
    <Card>
      {firstRows.map(({ label, kind, emails, exists }) => (
        <CardRow
          key={label}
          title={label}
          detail={[t(`kinds.${kind}`), ...emails].join(" · ")}
          trailing={<Tag tone={exists ? "muted" : "success"} label={t(exists ? "file.exists" : "file.isNew")} />}
        />
      ))}
      {more > 0 && <CardRow titleTone="muted" title={t("file.more", { count: more })} />}
    </Card>
  );
}
