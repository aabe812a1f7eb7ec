/** Markup that is safe to embed. Only `html` creates it. */
export interface Markup {
  readonly source: string;
}

type Content = string | number | Markup | false | null | readonly Content[];

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** A template tag that escapes every interpolated string. Arrays are concatenated; false and null render nothing. */
export function html(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return { source: literals.reduce((source, literal, index) => source + renderContent(contents[index - 1]) + literal) };
}

function renderContent(content: Content): string {
  if (content === false || content === null) return '';
  if (typeof content !== 'object') return String(content).replace(/[&<>"']/g, (character) => ENTITIES[character]);
  return 'source' in content ? content.source : content.map(renderContent).join('');
}
