const WEB_ADDRESS = /(https?:\/\/[^\s<>]*[^\s<>.,;:!?)\]"'’”])/i;

/** Splits `text` around its web addresses. Punctuation that ends a sentence stays outside them. */
export function splitLinks(text: string): {text: string; isLink: boolean}[] {
  return text.split(WEB_ADDRESS).map((part, index) => ({text: part, isLink: index % 2 === 1}));
}
