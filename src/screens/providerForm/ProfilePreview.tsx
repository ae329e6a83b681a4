import type {ProviderProfileFields} from '@havali/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {GradientFill} from '../../components/art/GradientFill';
import {Icon} from '../../components/art/Icon';
import {Skyline} from '../../components/art/Skyline';
import {Touchable} from '../../components/controls/Touchable';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Layout';
import {Avatar} from '../../components/media/Avatar';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import {RADIUS, SPACE, createThemedStyles, useTheme} from '../../theme';

interface ProfilePreviewProps {
  values: Pick<ProviderProfileFields, 'displayName' | 'description' | 'photoKey'>;
  disabled: boolean;
  onPressStep: (step: 'photo' | 'about') => void;
}

const AVATAR_SIZE = 88;

/** The photo, name and description as on the provider's page. Each opens its step. */
export function ProfilePreview({values, disabled, onPressStep}: ProfilePreviewProps): ReactElement {
  const {t} = useLocale();
  const {colors} = useTheme();
  const styles = useStyles();
  const name = values.displayName.trim();
  return (
    <Card style={styles.card}>
      <View style={styles.cover}>
        <GradientFill colors={[colors.skyTop, colors.skyMiddle]} />
        <Skyline style={styles.skyline} />
      </View>
      <Touchable
        aria-label={t('providerForm.steps.photo.label')}
        disabled={disabled}
        onPress={() => onPressStep('photo')}
        style={styles.photo}>
        <Avatar name={name} photoKey={values.photoKey} size={AVATAR_SIZE} />
        <View style={styles.cameraBadge}>
          <Icon name="camera" size={16} color="onPrimary" />
        </View>
      </Touchable>
      <Touchable
        aria-label={`${t('providerForm.steps.about.label')}, ${name}`}
        disabled={disabled}
        onPress={() => onPressStep('about')}
        style={styles.about}>
        <Row gap="sm" style={styles.nameRow}>
          <Text variant="title" align="center">
            {name}
          </Text>
          <Icon name="pencil-outline" size={20} color="textSecondary" />
        </Row>
        <Text variant="label" color="textSecondary" align="center" numberOfLines={2}>
          {values.description.trim().replace(/\s+/g, ' ')}
        </Text>
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {gap: SPACE.xs, padding: 0},
  cover: {
    height: 116,
    overflow: 'hidden',
    borderTopStartRadius: RADIUS.card - 1,
    borderTopEndRadius: RADIUS.card - 1,
  },
  skyline: {position: 'absolute', bottom: -SPACE.md, width: '100%'},
  photo: {
    alignSelf: 'center',
    marginTop: -0.75 * AVATAR_SIZE,
    padding: SPACE.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
  cameraBadge: {
    position: 'absolute',
    bottom: 0,
    end: 0,
    padding: 6,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  about: {paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg},
  nameRow: {justifyContent: 'center'},
}));
