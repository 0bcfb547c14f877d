import { z } from 'zod';

import { parseHeading } from './headings';
import { UserError } from '../../errors';
import { optionalNameField } from '../../fields';
import { type ParsedSetlist, parseSetlistText } from '../../setlist-parser';

/** A first heading that has no songs, and is not a usual section name, is the name of the whole list. */
function splitListName({ sections }: ParsedSetlist) {
  const [first, ...otherSections] = sections;
  const listName = first?.name && first.songs.length === 0 && !parseHeading(first.name) ? first.name : null;
  return { listName, sections: listName ? otherSections : sections };
}

const listField = z.string().transform((text, context) => {
  try {
    return splitListName(parseSetlistText(text));
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    context.addIssue({ code: 'custom', message: error.message });
    return z.NEVER;
  }
});

export const pasteFormSchema = z.object({
  list: listField,
  name: optionalNameField,
  /** Applies to the songs that the import creates. */
  tuning: optionalNameField,
  isArtistFirst: z.boolean(),
  /** The `id` of each `PastedLine` that the user unchecked. */
  skippedLineIds: z.array(z.string()),
  destination: z.enum(['setlist', 'library']),
});

export type PasteFormValues = z.input<typeof pasteFormSchema>;
export type PasteInput = z.output<typeof pasteFormSchema>;

export const DEFAULT_PASTE_FORM_VALUES: PasteFormValues = {
  list: '',
  name: '',
  tuning: '',
  isArtistFirst: false,
  skippedLineIds: [],
  destination: 'setlist',
};
