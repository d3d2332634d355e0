import type { TimePickerProps } from '../../src/services/time-picker/time-picker';
import { COLORS, FONT_FAMILY, FONT_SIZES, SIZES } from '../../src/theme/tokens';

const STYLE = {
  height: SIZES.control,
  padding: '0 12px',
  border: `${SIZES.outline}px solid ${COLORS.edge}`,
  background: COLORS.panel,
  color: COLORS.foam,
  font: `${FONT_SIZES.name}px ${FONT_FAMILY}`,
};

export const BrowserTimePicker = ({ label, value, onChange }: TimePickerProps) => (
  <input
    type="time"
    required
    aria-label={label}
    defaultValue={value}
    style={STYLE}
    onChange={({ target }) => target.value && onChange(target.value)}
  />
);
