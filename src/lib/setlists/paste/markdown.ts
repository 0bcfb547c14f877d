const LINK = /\[([^[\]]+)\]\((?:[^()\s]|\([^()\s]*\))+\)/g;
const BARE_URL = /[(<]?https?:\/\/[^\s|,;"]+/g;
const FRONT_MATTER_FIELD = /^[a-z_]+:/;
const UNDERLINE = /^(?:-{3,80}|={3,80})$/;

/** Replaces each Markdown link with its label, and removes other URLs. */
export function removeLinks(line: string): string {
  return line.replace(LINK, '$1').replace(BARE_URL, '');
}

/** Empties the lines of a leading YAML block, so that the other lines keep their numbers. */
export function clearFrontMatter(lines: string[]): string[] {
  const endIndex = lines[0] === '---' ? lines.indexOf('---', 1) : -1;
  if (endIndex < 0 || !lines.slice(1, endIndex).every((line) => FRONT_MATTER_FIELD.test(line))) return lines;
  return lines.map((line, index) => (index <= endIndex ? '' : line));
}

/**
 * Rewrites an underlined heading as "# Name". It has to start a paragraph and be as long as its underline,
 * because a rule also follows the last song of a set.
 */
export function markUnderlinedHeadings(lines: string[]): string[] {
  return lines.map((line, index) => {
    const name = line.trim();
    const nextLine = lines[index + 1]?.trim() ?? '';
    const isUnderlined = UNDERLINE.test(nextLine) && nextLine.length === name.length;
    return isUnderlined && !lines[index - 1]?.trim() ? `# ${name}` : line;
  });
}
