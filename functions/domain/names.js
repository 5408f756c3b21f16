/** Orders names alphabetically, with "Drill 2" before "Drill 10". */
export const compareNames = new Intl.Collator('en', { numeric: true }).compare;
