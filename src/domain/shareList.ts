export interface ListItem {
  /** The item's line without its marker. */
  text: string;
  /** The indented lines that follow the item. */
  details: string;
  isChecked: boolean;
}

export interface SharedList {
  items: ListItem[];
  /** Every line that belongs to no item. */
  remainder: string;
}

const MIN_ITEM_COUNT = 2;
// A bullet or number, a checkbox, or one followed by the other.
const LIST_MARKER_PATTERN =
  /^(?:[-*+–]\s+|[•◦‣▪●○・]\s*|\(?\d{1,3}[.)]\s+)?(?:(\[[xX]\]|[☑☒✓✔✅]\ufe0f?)\s*|(?:\[ ?\]|[☐□])\s*)?/;

/** Returns the list item on `line`, or null when `line` has no marker or nothing after it. */
export function parseListItem(line: string): ListItem | null {
  const content = line.trim();
  const [marker = '', checkMark] = LIST_MARKER_PATTERN.exec(content) ?? [];
  const text = content.slice(marker.length);
  // A rule such as `* * *` has a marker but no content.
  if (marker === '' || /^[-*\s]*$/.test(text)) return null;
  return { text, details: '', isChecked: checkMark !== undefined };
}

/** Returns the bulleted, numbered or checkbox list in `text`, with nested items flattened. */
export function findList(text: string): SharedList | null {
  const items: ListItem[] = [];
  const otherLines: string[] = [];
  let currentItem: ListItem | null = null;

  for (const line of text.split('\n')) {
    const item = parseListItem(line);
    if (item) {
      items.push(item);
      currentItem = item;
    } else if (currentItem && /^\s+\S/.test(line)) {
      currentItem.details += `${currentItem.details && '\n'}${line.trim()}`;
    } else {
      otherLines.push(line);
      currentItem = null;
    }
  }
  if (items.length < MIN_ITEM_COUNT) return null;

  const remainder = otherLines.join('\n').replace(/\n{3,}/g, '\n\n');
  return { items, remainder: remainder.trim() };
}
