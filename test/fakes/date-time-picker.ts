import type { PickerRequest } from '@/ports/date-time-picker';

interface OpenDialog extends PickerRequest {
  resolveDialog: (value: string | null) => void;
}

/** A dialog stays in `openDialogs` until the test answers it. */
export function createFakeDateTimePicker() {
  const openDialogs: OpenDialog[] = [];
  return {
    presentation: 'dialog' as const,
    openDialogs,
    openDialog: (request: PickerRequest) =>
      new Promise<string | null>((resolveDialog) => openDialogs.push({ ...request, resolveDialog })),
  };
}
