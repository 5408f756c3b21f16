import { fontFamilies } from './fonts.js';
import { colors, radii, sizes, space } from './tokens.js';

const label = { color: colors.text, fontFamily: fontFamilies.regular, fontSize: 15 };
const headerLabel = { color: colors.text, fontFamily: fontFamilies.semibold, fontSize: 16 };
const selectedLabel = { color: colors.ink, fontFamily: fontFamilies.bold };
const selectedCell = { backgroundColor: colors.cyan, borderRadius: radii.control };
const headerButton = {
  alignItems: 'center',
  justifyContent: 'center',
  minHeight: sizes.touchTarget,
  minWidth: sizes.touchTarget,
  paddingHorizontal: space[0.5],
};

/** The `styles` prop of react-native-ui-datepicker. */
export const calendarStyles = {
  button_prev: headerButton,
  button_next: headerButton,
  month_selector: headerButton,
  month_selector_label: headerLabel,
  year_selector: headerButton,
  year_selector_label: headerLabel,
  weekday_label: { color: colors.textSecondary, fontFamily: fontFamilies.semibold, fontSize: 12 },
  day_label: label,
  today: { borderWidth: 1, borderColor: colors.cyanBorder, borderRadius: radii.control },
  today_label: { color: colors.cyan },
  selected: selectedCell,
  selected_label: selectedLabel,
  disabled: { opacity: 0.3 },
  month_label: label,
  selected_month: selectedCell,
  selected_month_label: selectedLabel,
  year_label: label,
  selected_year: selectedCell,
  selected_year_label: selectedLabel,
};
