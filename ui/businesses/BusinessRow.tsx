import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import type { BusinessEntry } from '../../core/businesses/business';
import { formatKm } from '../../core/format';
import { kmBetween } from '../../core/geo';
import { screens } from '../../core/screens';
import { useHere } from '../../state/location';
import { useLocale, useT } from '../../state/preferences';
import { themed } from '../../theme';
import { Column, Row } from '../Flow';
import { MapPinIcon } from '../icons';
import { Mark } from '../Mark';
import { Avatar } from '../media/Photo';
import { Panel } from '../Panel';
import { Txt } from '../Txt';

export const BusinessRow = memo(function BusinessRow({
  business,
  selected,
}: {
  business: BusinessEntry;
  selected: boolean;
}): ReactNode {
  const styles = useStyles();
  const t = useT();
  const locale = useLocale();
  const { point } = useHere();
  return (
    <Panel
      role="link"
      {...{ 'aria-current': selected }}
      onPress={() => router.push(screens.business(business.id))}
      style={selected && styles.selected}
    >
      <Row space="md">
        <Avatar name={business.name} url={business.logoUrl} ground={business.theme} size={48} />
        <Column grow space="none">
          <Txt size="strong" written>
            {business.name}
          </Txt>
          <Txt size="small" tone="muted">
            {[
              t(`businesses.types.${business.type}`),
              business.areaNames[locale],
              point && formatKm(t, kmBetween(point, business)),
            ]
              .filter(Boolean)
              .join(' · ')}
          </Txt>
        </Column>
        {selected && <Mark icon={MapPinIcon} tone="air" filled />}
      </Row>
    </Panel>
  );
});

const useStyles = themed((colors) => ({
  selected: { borderColor: colors.accent, backgroundColor: colors.accentWash },
}));
