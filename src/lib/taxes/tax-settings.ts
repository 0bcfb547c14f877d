import { z } from 'zod';

const textSetting = z.string().default('');

export const taxSettingsShape = {
  /** The 1099 thresholds that the user set or confirmed. */
  contractorThresholdCentsByYear: z.record(z.string(), z.int()).default({}),
  invoiceSender: z
    .object({
      name: textSetting,
      address: textSetting,
      email: textSetting,
      phone: textSetting,
      paymentInstructions: textSetting,
    })
    .prefault({}),
};
