function createNameSet(names: string): ReadonlySet<string> {
  return new Set(names.trim().split(/\s+/));
}

export const ALLOWED_ELEMENTS = createNameSet(`
  a abbr address b bdi bdo big blockquote br caption center cite code col colgroup dd del dfn div dl
  dt em font h1 h2 h3 h4 h5 h6 hr i img ins kbd li mark ol p pre q rp rt ruby s samp small span
  strike strong sub sup table tbody td tfoot th thead tr tt u ul var wbr
`);

/**
 * Written as `div`. The app's documents are built from these elements, so a body can neither close
 * its container with an end tag nor match the document's own style rules.
 */
export const GENERIC_BLOCK_ELEMENTS = createNameSet(`
  article aside body details fieldset figcaption figure footer form header legend main nav option
  section summary textarea
`);

export const VOID_ELEMENTS = createNameSet('br col hr img wbr');

/** A browser does not show their content either. Any other unknown element keeps its text. */
export const HIDDEN_ELEMENTS = createNameSet('iframe noembed noframes script style title');

/** Attributes that hold neither a URL nor CSS. */
export const PLAIN_ATTRIBUTES = createNameSet(`
  align alt border cellpadding cellspacing class colspan dir face height id lang rowspan size span
  start title type valign value width
`);
