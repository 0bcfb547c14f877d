import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { type DefaultValues, type FieldValues, useForm, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import type { ServiceContext } from '@/services/context';
import { useAction } from '@/state/actions';
import { hideToast, showToast } from '@/state/toast';

import { playSuccessHaptic } from '../haptics';
import { showConfirmation } from '../overlays/prompts';
import { goBack } from '../screen/navigation';

/** Returned by `saveRecord` when the user dismissed a question, to keep the form open. */
export const SAVE_CANCELLED = Symbol('SAVE_CANCELLED');

interface RecordFormOptions<Values extends FieldValues, Input, Result> {
  schema: z.ZodType<Input, Values>;
  defaultValues: NoInfer<Values>;
  saveRecord: (context: ServiceContext, input: NoInfer<Input>) => Promise<Result | typeof SAVE_CANCELLED>;
  /** Navigates after a successful save. The default goes back. */
  onSaved?: (result: Result) => void;
}

/** Validates with `schema`, saves once, keeps the values when a save fails, and asks before discarding edits. */
export function useRecordForm<Values extends FieldValues, Input, Result>(
  options: RecordFormOptions<Values, Input, Result>,
) {
  const { schema, defaultValues, saveRecord, onSaved = goBack } = options;
  const navigation = useNavigation();
  const { control, handleSubmit, getValues, setValue, getFieldState } = useForm<Values, unknown, Input>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
    mode: 'onTouched',
  });
  const { isDirty } = useFormState({ control });
  const isFinishedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isFinishedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  async function saveInput(context: ServiceContext, input: Input) {
    hideToast();
    const result = await saveRecord(context, input);
    if (result === SAVE_CANCELLED) return;
    isFinishedRef.current = true;
    Keyboard.dismiss();
    playSuccessHaptic();
    onSaved(result);
  }

  const [submitForm, isSaving] = useAction(async (context) => {
    // The screen stays tappable while it animates out.
    if (isFinishedRef.current) return;
    await handleSubmit((input) => saveInput(context, input), reportInvalidFields)();
  });

  /** Leaves without the question about edits, after the record was deleted. */
  function closeForm() {
    isFinishedRef.current = true;
    goBack();
  }

  return { control, getValues, setValue, getFieldState, submitForm, isSaving, closeForm };
}

export type RecordForm<Values extends FieldValues, Input> = ReturnType<
  typeof useRecordForm<Values, Input, unknown>
>;

function confirmDiscard(): Promise<boolean> {
  return showConfirmation({
    title: 'Discard your changes?',
    message: 'What you entered here hasn’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/** The invalid field can be scrolled out of view. */
function reportInvalidFields() {
  showToast({ message: 'Check the marked fields.', isError: true });
}
