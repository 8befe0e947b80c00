import { zodResolver } from "@hookform/resolvers/zod";
import { useRef } from "react";
import {
  get,
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
} from "react-hook-form";
import type { z } from "zod";
import type { Topic } from "@shared/socket/events";
import { messageOf, RequestError } from "@/lib/api/errors";
import { reportError } from "@/lib/crash-reports";
import { confirm } from "@/lib/feedback/confirm";
import { i18n, translateMessage } from "@/lib/i18n";
import { refreshTopics } from "@/lib/queries/client";
import { useLeaveGuard } from "./use-leave-guard";

interface Options<Values extends FieldValues, Result> {
  /** Usually an endpoint's `body`, so that the form and the server check the same rules. */
  schema: z.ZodType<unknown, Values>;
  defaults: DefaultValues<NoInfer<Values>>;
  save(values: NoInfer<Values>): Promise<Result>;
  refreshes?: Topic[];
  onSaved?(result: Result): void;
  /** Whether leaving with unsaved changes asks first. It does unless this is false. */
  guarded?: boolean;
}

const FIELDS_IN_SIGHT = 2;

const confirmDiscard = () => confirm({ ...i18n.t("discard", { returnObjects: true }), destructive: true });

/** A form whose errors, the server's included, stand beside their fields. */
export function useSchemaForm<Values extends FieldValues, Result>(options: Options<Values, Result>) {
  const { schema, defaults, save, refreshes = [], onSaved, guarded = true } = options;
  const form = useForm<Values>({ defaultValues: defaults, resolver: zodResolver(schema, undefined, { raw: true }) });
  const { errors, isDirty, isSubmitting } = form.formState;
  useWatch({ control: form.control });
  const saving = useRef(false);
  const settled = useRef(false);

  const mayLeave = async () => !guarded || !isDirty || settled.current || confirmDiscard();
  useLeaveGuard(guarded && isDirty, mayLeave);

  async function saveOnce(values: Values) {
    if (saving.current) return;
    saving.current = true;
    try {
      const result = await save(values);
      await refreshTopics(...refreshes);
      settled.current = true;
      form.reset(values);
      onSaved?.(result);
    } catch (error) {
      if (!(error instanceof RequestError)) reportError(error);
      const fields = Object.entries(error instanceof RequestError ? error.fields : {});
      for (const [name, message] of fields) form.setError(name as Path<Values>, { message });
      if (fields.length === 0) form.setError("root", { message: messageOf(error) });
    } finally {
      saving.current = false;
    }
  }

  function set<Name extends Path<Values>>(name: Name, value: PathValue<Values, Name>) {
    settled.current = false;
    form.setValue(name, value, { shouldDirty: true });
    // The whole form, since one field's value can settle another's error.
    if (Object.keys(errors).length > 0) void form.trigger();
  }

  const shown = new Set<string>();
  const errorOf = (name: string) => {
    const message = firstMessage(get(errors, name));
    return message && translateMessage(message);
  };

  return {
    values: form.getValues(),
    set,
    /** The props that every field of the kit takes. */
    field<Name extends Path<Values>>(name: Name) {
      shown.add(name.replace(/\..*/, ""));
      const onChange = (value: PathValue<Values, Name>) => set(name, value);
      return { value: form.getValues(name), onChange, error: errorOf(name) };
    },
    /** What went wrong that no field shows. */
    failure: () =>
      Object.keys(errors)
        .filter((name) => !shown.has(name))
        .map(errorOf)[0],
    /** A long form's marked field may be out of sight of its button. */
    mayHideAnError: () => shown.size > FIELDS_IN_SIGHT && Object.keys(errors).length > 0,
    submit: () => void form.handleSubmit(saveOnce)(),
    reset: (values = defaults) => form.reset(values),
    /** For a sheet: calls `close`, after asking if that would lose typed text. */
    async leave(close: () => void) {
      if (!(await mayLeave())) return;
      form.reset();
      close();
    },
    isDirty,
    isSubmitting,
  };
}

/** A list's or an object's error may lie with one of its parts. */
function firstMessage(error: unknown): string | undefined {
  if (typeof error !== "object" || !error) return undefined;
  if ("message" in error && typeof error.message === "string") return error.message;
  return Object.values(error).map(firstMessage).find(Boolean);
}
