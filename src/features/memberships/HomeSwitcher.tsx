import type { Membership } from '@chaikha/domain';
import { router } from 'expo-router';
import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, Icon, ListRow, Sheet, Touchable } from '@/components';
import { formatHomeName, useHome, useSession } from '@/session';
import { homeSelected, useClientDispatch } from '@/store';
import { createStyles, MAX_HEADER_FONT_SCALE, radius, size, spacing } from '@/theme';

interface HomeSwitcherProps {
  /** `pill` on Home's hero; `subtitle` under a tab's title. */
  variant: 'pill' | 'subtitle';
  /** Rendered in each home's row while the sheet is open. */
  HomeSummary?: ComponentType<{ home: Membership }>;
}

export function HomeSwitcher({ variant, HomeSummary }: HomeSwitcherProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const selectedHome = useHome();
  const { memberships } = useSession();
  const dispatch = useClientDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const isPill = variant === 'pill';
  const textProps = {
    variant: isPill ? 'bodyStrong' : 'caption',
    color: isPill ? 'onWhite' : 'onHeaderMuted',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE,
  } as const;

  function selectHome(home: Membership) {
    setIsOpen(false);
    dispatch(homeSelected(home.id));
  }

  function addHome() {
    setIsOpen(false);
    router.navigate('/join-home');
  }

  return (
    <>
      <Touchable
        aria-label={t('memberships.switcher.open', { home: formatHomeName(selectedHome) })}
        onPress={() => setIsOpen(true)}
        style={[styles.button, styles[variant]]}
      >
        {/* Only the project's name is shortened, because the unit is what tells two homes apart. */}
        <AppText {...textProps} style={styles.projectName}>
          {selectedHome.projectName}
        </AppText>
        <AppText {...textProps} style={styles.unitLabel}>{`· ${selectedHome.unitLabel}`}</AppText>
        <Icon name="chevron-down" size={16} color={textProps.color} />
      </Touchable>
      <Sheet isVisible={isOpen} title={t('memberships.switcher.title')} onDismiss={() => setIsOpen(false)}>
        {memberships.map((home) => {
          const isSelected = home.id === selectedHome.id;
          return (
            <View key={home.id} style={[styles.row, isSelected && styles.selectedRow]}>
              <ListRow
                icon="home-outline"
                title={home.projectName}
                subtitle={`${home.unitLabel} · ${t(`memberships.role.${home.role}`)}`}
                trailing={isSelected ? <Icon name="checkmark-circle" size={26} /> : null}
                accessibility={{ role: 'radio', 'aria-checked': isSelected }}
                onPress={() => selectHome(home)}
              >
                {HomeSummary && <HomeSummary home={home} />}
              </ListRow>
            </View>
          );
        })}
        <Button variant="secondary" icon="add" label={t('memberships.switcher.add')} onPress={addHome} />
      </Sheet>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  pill: { paddingHorizontal: 14, borderRadius: radius.full, backgroundColor: colors.white },
  subtitle: { marginVertical: -spacing.md },
  projectName: { flexShrink: 1 },
  unitLabel: { flexShrink: 0, maxWidth: 140 },
  row: { borderWidth: 1, borderColor: colors.hairline, borderRadius: radius.card },
  selectedRow: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
}));
