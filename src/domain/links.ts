export interface Link {
  url: string;
  /** UTF-16 offset of the first character in the searched text. */
  start: number;
  /** UTF-16 offset after the last character. */
  end: number;
}

export interface LinkDescription {
  /** Lowercase host without credentials or `www.`. */
  host: string;
  /** Percent-decoded path without a trailing slash; empty for a site's root. */
  path: string;
}

const OPENING_BRACKETS = '([{';
const CLOSING_BRACKETS = ')]}';
const TRAILING_PUNCTUATION = ".,;:!?'’*";

// Hermes has only a partial URL class, so the components are read with a pattern.
const URL_COMPONENTS_PATTERN =
  /^https?:\/\/(?:[^/?#]*@)?([^/?#]*)([^?#]*)(?:\?([^#]*))?(?:#(.*))?/i;
const TRACKING_PARAMETER_PATTERN =
  /^(utm_\w+|fbclid|gclid|dclid|msclkid|mc_cid|mc_eid|igsh|igshid|si|ref_src|share_id|usp)(=|$)/i;

/** Returns the offset of the first delimiter or unmatched closing bracket from `startOffset`. */
function findUrlBoundary(text: string, startOffset: number, delimiterPattern: RegExp): number {
  let bracketDepth = 0;
  delimiterPattern.lastIndex = startOffset;
  for (let match = delimiterPattern.exec(text); match; match = delimiterPattern.exec(text)) {
    if (OPENING_BRACKETS.includes(match[0])) {
      bracketDepth += 1;
    } else if (CLOSING_BRACKETS.includes(match[0]) && bracketDepth > 0) {
      bracketDepth -= 1;
    } else {
      return match.index;
    }
  }
  return text.length;
}

/**
 * Returns the http and https URLs in `text`, in order, in linear time.
 * Balanced brackets, commas and non-ASCII letters are part of a URL; sentence punctuation is not.
 */
export function findLinks(text: string): Link[] {
  const schemePattern = /https?:\/\/(?=[\p{L}\p{N}[])/giu;
  const delimiterPattern =
    /[\s<>"`“”„«»…\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069、。〈-】！（），：；？()[\]{}]|[,;|](?=https?:\/\/)/gi;
  const links: Link[] = [];

  for (let match = schemePattern.exec(text); match; match = schemePattern.exec(text)) {
    const start = match.index;
    let end = findUrlBoundary(text, schemePattern.lastIndex, delimiterPattern);
    // A URL that is the entire text ends no sentence, so `/wiki/Yahoo!` keeps its last character.
    const isEntireText = start === 0 && end === text.length;
    while (!isEntireText && TRAILING_PUNCTUATION.includes(text.charAt(end - 1))) end -= 1;
    links.push({ url: text.slice(start, end), start, end });
    schemePattern.lastIndex = end;
  }
  return links;
}

function decodePercentEscapes(value: string): string {
  try {
    return decodeURI(value);
  } catch {
    // A literal percent sign, as in `/100%`, is not an escape.
    return value;
  }
}

/** Returns the readable host and path of `url`. */
export function describeLink(url: string): LinkDescription {
  const [, host = '', path = ''] = URL_COMPONENTS_PATTERN.exec(url) ?? [];
  return {
    host: host.toLowerCase().replace(/^www\./, ''),
    path: decodePercentEscapes(path).replace(/\/$/, ''),
  };
}

/** Returns the host of `url` without the prefix of a mobile site. */
export function getSiteHost(url: string): string {
  return describeLink(url).host.replace(/^(m|mobile)\./, '');
}

function getPageKey(url: string): string {
  const [, , , query = '', fragment = ''] = URL_COMPONENTS_PATTERN.exec(url) ?? [];
  const parameters = query
    .split('&')
    .filter((parameter) => parameter !== '' && !TRACKING_PARAMETER_PATTERN.test(parameter))
    .sort();
  const [anchor = ''] = fragment.split(':~:');
  // A fragment such as `#/inbox/42` or `#gid=7` selects a page; `#intro` only scrolls one.
  const route = /[/=]/.test(anchor) ? anchor : '';
  return `${getSiteHost(url)}${describeLink(url).path}?${parameters.join('&')}#${route}`;
}

/** Compares two URLs, ignoring the scheme, `www.`, tracking parameters and in-page anchors. */
export function isSameLink(firstUrl: string, secondUrl: string): boolean {
  return getPageKey(firstUrl) === getPageKey(secondUrl);
}
