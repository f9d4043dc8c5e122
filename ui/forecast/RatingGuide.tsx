import type { ReactNode } from 'react';
import { GRADES, LEVELS } from '../../core/forecast/rating';
import { usePreferences, useT } from '../../state/preferences';
import { Banner } from '../Banner';
import { Row } from '../Flow';
import { Pills } from '../Pills';
import { Txt } from '../Txt';
import { GradeLabel } from './Readings';

export function LevelPills(): ReactNode {
  const t = useT();
  const { level, choose } = usePreferences();
  const options = LEVELS.map((value) => ({ value, label: t(`forecast.levels.${value}`) }));
  return (
    <Pills
      fill
      label={t('forecast.level')}
      options={options}
      value={level}
      onChange={(next) => choose({ level: next })}
    />
  );
}

/** What the rating is made of, and what it is not. */
export function RatingGuide(): ReactNode {
  const t = useT();
  return (
    <>
      <Row wrap space="gutter">
        {GRADES.map((grade) => (
          <GradeLabel key={grade} grade={grade} size="small" />
        ))}
      </Row>
      <Txt>{t('forecast.guide.how')}</Txt>
      <Txt>{t('forecast.guide.level')}</Txt>
      <LevelPills />
      <Banner mood="caution" text={t('forecast.guide.limits')} />
    </>
  );
}
