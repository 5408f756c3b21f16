import { DateTime } from 'luxon';
import { getButton, getDialog, getField, getRow } from './locators.js';

/** Opens the date field `label` and picks the day of `dateTime` in its calendar. */
export async function pickDate(page, label, dateTime) {
  const field = getButton(page, new RegExp(`^${label}, `));
  const shownDate = DateTime.fromFormat(await field.innerText(), 'MMM d, yyyy');
  const monthOffset = (dateTime.year - shownDate.year) * 12 + dateTime.month - shownDate.month;

  await field.tap();
  const calendar = getDialog(page, label);
  for (let step = 0; step < Math.abs(monthOffset); step += 1) {
    await getButton(calendar, monthOffset > 0 ? 'Next' : 'Prev').tap();
  }
  await getButton(calendar, String(dateTime.day)).tap();
}

/** Starts on Team Picker. */
export async function submitNewTeam(page, name) {
  await getButton(page, 'New team').tap();
  await getField(page, 'Team name').fill(name);
  await getButton(page, 'Create team').tap();
}

/** Starts on Add player. */
export async function submitPlayerCode(page, playerCode) {
  await getField(page, 'Player code').fill(playerCode);
  await getButton(page, 'Find player').tap();
}

/** Starts on Team Settings. */
export async function submitInvite(page, email) {
  await getField(page, 'Assistant’s email').fill(email);
  await getButton(page, 'Invite').tap();
}

/** Starts on the Library segment that lists the item. */
export async function renameLibraryItem(page, currentName, newName) {
  await getRow(page, currentName).tap();
  await getField(page, 'Name').fill(newName);
  await getButton(page, 'Save').tap();
}

/** Starts on Assign. */
export async function chooseAssignedItem(page, name) {
  await getRow(page, 'Workout or drill').tap();
  await getRow(getDialog(page, 'Workout or drill'), name).tap();
}
