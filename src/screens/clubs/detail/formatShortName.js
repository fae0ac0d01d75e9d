const SHORT_NAME_PATTERN = /^(?:(?:\S+\.|[A-Z]{1,3}) )*\S+/;

/** Returns the first word of `displayName`, with any initials that precede it. */
export function formatShortName(displayName) {
  return displayName.match(SHORT_NAME_PATTERN)[0];
}
