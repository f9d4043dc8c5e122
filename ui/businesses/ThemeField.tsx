import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DEFAULT_THEME } from '../../core/businesses/business';
import { textOn } from '../../core/businesses/theme';
import { useT } from '../../state/preferences';
import { TOUCH, corner } from '../../theme';
import { Row } from '../Flow';
import { useField } from '../form/Field';
import { TextField } from '../form/TextField';
import { CheckIcon } from '../icons';
import { Tap } from '../Tap';

const SWATCHES = {
  blue: DEFAULT_THEME,
  navy: '#0c2547',
  turquoise: '#4fd1c5',
  yellow: '#f4c87b',
  orange: '#d9622b',
  pink: '#c2417a',
  purple: '#5b4b9a',
  black: '#22262b',
};

/** The form's `theme`: one of a few colours, or the business's own as a code. */
export function ThemeField(): ReactNode {
  const t = useT();
  const { value, set } = useField<string>('theme');
  return (
    <>
      <TextField name="theme" kind="exact" label={t('businesses.colour')} />
      <Row wrap role="radiogroup" aria-label={t('businesses.colour')}>
        {(Object.keys(SWATCHES) as (keyof typeof SWATCHES)[]).map((name) => {
          const colour = SWATCHES[name];
          const on = colour === value.toLowerCase();
          return (
            <Tap
              key={name}
              role="radio"
              aria-checked={on}
              aria-label={t(`businesses.colours.${name}`)}
              onPress={() => set(colour)}
              style={[styles.swatch, { backgroundColor: colour }]}
            >
              {on && <CheckIcon size={20} weight="bold" color={textOn(colour)} />}
            </Tap>
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: 'rgba(128,128,128,0.5)',
  },
});
