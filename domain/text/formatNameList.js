const MAX_LISTED_NAMES = 3;

/** Formats `names` as "Jo", "Jo and Sam" or "Jo, Sam, Tess and 4 more". */
export default function formatNameList(names) {
    const items = names.slice(0, MAX_LISTED_NAMES);
    if (names.length > items.length) items.push(`${names.length - items.length} more`);
    const lastItem = items.pop();
    return items.length > 0 ? `${items.join(', ')} and ${lastItem}` : lastItem;
}
