import type { ContentType } from '@chaikha/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Touchable } from '@/components';
import { size } from '@/theme';

import { type Content, useAuthorName } from './content';

/** The visible counterpart of a long press. Beside a message or a comment it is fainter, since every row has one. */
export function OptionsButton({ type, content, onPress }: { type: ContentType; content: Content; onPress(): void }) {
  const { t } = useTranslation();
  const name = useAuthorName(content);
  const isPost = type === 'post';
  return (
    <Touchable aria-label={t(`moderation.options.${type}`, { name })} onPress={onPress} style={styles.button}>
      <Icon name="ellipsis-horizontal" size={isPost ? 22 : 15} color={isPost ? 'muted' : 'fieldBorder'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: size.touchTarget, height: size.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
