import MarkdownIt, {type Token} from 'markdown-it';

export interface MarkdownNode {
  token: Token;
  children: MarkdownNode[];
}

const parser = new MarkdownIt({html: false, linkify: true, breaks: true});

/** Finds web and email addresses. The server's `tracking/markdown.ts` has the same settings. */
export const linkifier = parser.linkify.set({fuzzyLink: true}).add('ftp:', null).add('//', null);

/** markdown-it lists opening and closing tokens in sequence; this nests what lies between them. */
function nestTokens(tokens: Token[]): MarkdownNode[] {
  const roots: MarkdownNode[] = [];
  const openLists = [roots];
  for (const token of tokens) {
    if (token.nesting === -1) {
      openLists.pop();
      continue;
    }
    const node = {token, children: nestTokens(token.children ?? [])};
    openLists.at(-1)?.push(node);
    if (token.nesting === 1) {
      openLists.push(node.children);
    }
  }
  return roots;
}

export function parseMarkdown(source: string): MarkdownNode[] {
  return nestTokens(parser.parse(source, {}));
}
