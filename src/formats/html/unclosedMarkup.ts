const HIDDEN_ELEMENT_START = /<(iframe|noembed|noframes|script|style|title)(?=[\s/>])/gi;
const HIDDEN_ELEMENT_END = /<\/(iframe|noembed|noframes|script|style|title)(?=[\s/>])/gi;

/**
 * An unclosed comment, `<title>` or `<style>` hides the rest of a document. This turns such a start
 * tag into an unknown element and removes such a comment opener, so that the text stays visible.
 */
export function neutralizeUnclosedMarkup(html: string): string {
  const lastEndIndexes = new Map<string | undefined, number>();
  for (const match of html.matchAll(HIDDEN_ELEMENT_END)) {
    lastEndIndexes.set(match[1]?.toLowerCase(), match.index);
  }
  const result = html.replace(HIDDEN_ELEMENT_START, (tagStart, name: string, index: number) =>
    index < (lastEndIndexes.get(name.toLowerCase()) ?? -1) ? tagStart : `<unclosed-${name}`,
  );
  const tailStart = Math.max(result.lastIndexOf('-->'), 0);
  return result.slice(0, tailStart) + result.slice(tailStart).replaceAll('<!--', '');
}
