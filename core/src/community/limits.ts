/** The longest texts, in code points. */
export const COMMUNITY_TEXT_LIMITS = { post: 500, comment: 300, message: 1_000 } as const;

/** The longest side of a stored photo, in pixels. */
export const PHOTO_SIDE = 1_600;

/** This many different reporters hide a post until an operator has looked at it. */
export const REPORTS_TO_HIDE = 5;

/** A conversation's unread messages are looked for among this many of its newest. */
export const UNREAD_WINDOW = 100;
