/** Matches when the window has room for the phone frame and its panel. */
export const wideWindowQuery = window.matchMedia('(min-width: 820px)');
