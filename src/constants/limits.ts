export const MAX_TITLE_LENGTH = 200;
export const MAX_DESCRIPTION_LENGTH = 5_000;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_SUBTASK_TITLE_LENGTH = 200;
export const MAX_TAG_NAME_LENGTH = 30;
export const MAX_CATEGORY_NAME_LENGTH = 40;
export const MAX_SHARED_TITLE_LENGTH = 120;
export const DONE_PAGE_SIZE = 50;
