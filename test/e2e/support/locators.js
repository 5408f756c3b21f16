/** `scope` is a page or a locator. A string must match in full; use a RegExp to match a part. */

function createRoleGetter(role) {
  return (scope, name) => scope.getByRole(role, { name, exact: true });
}

export const getButton = createRoleGetter('button');
export const getCheckbox = createRoleGetter('checkbox');
export const getDialog = createRoleGetter('dialog');
export const getField = createRoleGetter('textbox');
export const getHeading = createRoleGetter('heading');
export const getRadio = createRoleGetter('radio');
export const getTab = createRoleGetter('tab');

/** Ignores the screens that stay mounted beneath the current one. */
export function getText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

/** A tappable row whose accessible name contains `text`. */
export function getRow(scope, text) {
  return scope.getByRole('button', { name: text });
}

/** The FG% tile of Player Detail. */
export function getFieldGoalFigure(page) {
  return getRadio(page, /^FG%/);
}

/** The "1. Name" lines of Workout Editor and Assignment Detail. */
export function getNumberedDrills(page) {
  return getText(page, /^\d+\. [A-Za-z ]+$/);
}
