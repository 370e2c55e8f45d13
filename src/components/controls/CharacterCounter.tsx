import { MAX_TEXT_LENGTH } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';
import { FieldError } from './Field';

const VISIBLE_FROM_LENGTH = MAX_TEXT_LENGTH * 0.9;

/** Shown near the text limit. Inputs set no `maxLength`, which would cut a long paste silently. */
export function CharacterCounter({ length }: { length: number }) {
  const { t } = useTranslation();
  const limit = MAX_TEXT_LENGTH.toLocaleString('en-US');
  if (length < VISIBLE_FROM_LENGTH) return null;
  if (length > MAX_TEXT_LENGTH) {
    return <FieldError message={t('common.textTooLong', { excess: length - MAX_TEXT_LENGTH, limit })} />;
  }
  return (
    <AppText variant="caption" color="muted" align="right">
      {t('common.characterCount', { length: length.toLocaleString('en-US'), limit })}
    </AppText>
  );
}
