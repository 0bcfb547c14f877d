import type { WrapUpFormValues, WrapUpInput } from '@/lib/books/wrap-up';
import type { WrapUpView } from '@/services/money/wrap-up';

import type { RecordForm } from '../../forms/use-record-form';

/** The props of each part of the wrap-up form. */
export interface WrapUpFieldsProps {
  form: RecordForm<WrapUpFormValues, WrapUpInput>;
  view: WrapUpView;
}
