/** The tab bar's height above the bottom safe area. */
export const TAB_BAR_HEIGHT = 56;

/** The space that the board's pager or a screen's footer takes, which a toast stays above. */
export const BOTTOM_CONTROLS_HEIGHT = 76;
