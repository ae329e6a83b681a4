import {listZoneNumbers, type City} from '@havali/domain';
import {useNavigation, useRoute} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {Logo} from '../../components/art/Logo';
import {Skyline} from '../../components/art/Skyline';
import {ListCard} from '../../components/layout/Card';
import {BackButton, SkyHeader} from '../../components/layout/Header';
import {Icon} from '../../components/art/Icon';
import {IconTile} from '../../components/art/IconTile';
import {LanguageButton} from '../../components/controls/LanguageButton';
import {Row} from '../../components/layout/Layout';
import {ListRow} from '../../components/layout/ListRow';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/text/Text';
import {useCatalog} from '../../hooks/directory/useCatalog';
import {useCatalogRefresh} from '../../hooks/directory/useCatalogRefresh';
import {usePreferenceActions} from '../../hooks/session/usePreferenceActions';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useLocale} from '../../hooks/useLocale';
import {useSettingsStore} from '../../store/settingsStore';
import {
  MAX_PINNED_FONT_SCALE,
  RADIUS,
  SPACE,
  createThemedStyles,
  useHasRoomForIcon,
} from '../../theme';
import {CityRequestLink} from './CityRequestLink';
import {UnreadReplyBanner} from '../support/UnreadReplyBanner';

const BENEFITS = [
  {name: 'verified', icon: 'check-decagram'},
  {name: 'freeCalls', icon: 'phone'},
  {name: 'noMiddleman', icon: 'handshake'},
] as const;

const ZONED_CITY_ICON = {icon: 'city-variant', hue: 'blue'} as const;
const OTHER_CITY_ICON = {icon: 'image-filter-hdr', hue: 'teal'} as const;

function CityCard({city, onPress}: {city: City; onPress: () => void}): ReactElement {
  const {t, language} = useLocale();
  const styles = useStyles();
  const hasRoomForIcon = useHasRoomForIcon();
  const isSelected = useSettingsStore(settings => settings.cityId === city.id);
  const zoneCount = listZoneNumbers(city).length;
  const iconProps = zoneCount > 0 ? ZONED_CITY_ICON : OTHER_CITY_ICON;
  return (
    <ListCard style={styles.cityCard}>
      <ListRow
        leading={hasRoomForIcon && <IconTile {...iconProps} size={52} />}
        title={city.name[language]}
        subtitle={
          zoneCount > 1 ? t('cityPicker.allZones', {zoneCount}) : t('cityPicker.allDistricts')
        }
        trailing={isSelected ? <Icon name="check-circle" color="primary" /> : undefined}
        onPress={onPress}
      />
    </ListCard>
  );
}

/** Fills the Main route on first launch, and is pushed as CityPicker to change the city. */
export function CityPickerScreen(): ReactElement {
  const {t} = useLocale();
  const styles = useStyles();
  const navigation = useNavigation();
  const isFirstLaunch = useRoute().name === 'Main';
  const {activeCities} = useCatalog();
  const paddingBottom = useBottomInset() + SPACE.xl;
  const {setCity} = usePreferenceActions();
  useCatalogRefresh();

  function selectCity(cityId: string): void {
    setCity(cityId);
    if (!isFirstLaunch) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      hasSky
      header={
        <SkyHeader trailing={<LanguageButton />}>
          {!isFirstLaunch && <BackButton kind="close" variant="surface" />}
        </SkyHeader>
      }>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Logo size={76} />
          <Text role="heading" variant="display">
            {t('common.appName')}
          </Text>
          <Text align="center" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {t('common.tagline')}
          </Text>
        </View>
        <Skyline />
        <View style={[styles.panel, {paddingBottom}]}>
          <UnreadReplyBanner />
          <Text role="heading" variant="title">
            {t('cityPicker.title')}
          </Text>
          {activeCities.map(city => (
            <CityCard key={city.id} city={city} onPress={() => selectCity(city.id)} />
          ))}
          <CityRequestLink onSelectCity={selectCity} />
          <Row wrap gap="md" style={styles.benefits}>
            {BENEFITS.map(({name, icon}) => (
              <Row key={name} gap="xs">
                <Icon name={icon} size={16} color="primary" />
                <Text variant="caption" color="textSecondary">
                  {t(`cityPicker.${name}`)}
                </Text>
              </Row>
            ))}
          </Row>
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  content: {flexGrow: 1},
  brand: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
  },
  panel: {
    gap: SPACE.md,
    marginTop: -SPACE.sm,
    paddingHorizontal: SPACE.lg + SPACE.xs,
    paddingTop: SPACE.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  cityCard: {paddingVertical: 6},
  benefits: {justifyContent: 'space-around', paddingTop: SPACE.xs},
}));
