import {LEAD_MINUTES_OPTIONS, type LeadMinutes} from '@havali/domain';
import type {ReactElement} from 'react';
import {useLocale} from '../../hooks/useLocale';
import {ChipField} from '../forms/ChipField';

interface LeadTimeFieldProps {
  leadMinutes: LeadMinutes;
  onChange: (leadMinutes: LeadMinutes) => void;
}

export function LeadTimeField({leadMinutes, onChange}: LeadTimeFieldProps): ReactElement {
  const {t} = useLocale();
  return (
    <ChipField
      label={t('followUpForm.reminder')}
      options={LEAD_MINUTES_OPTIONS.map(value => ({
        value,
        label: t(`followUps.leadTimes.minutes${value}`),
      }))}
      selectedValue={leadMinutes}
      onSelect={onChange}
    />
  );
}
