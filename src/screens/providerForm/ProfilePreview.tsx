import type {ProviderProfileFields} from '@havali/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '../../components/art/Icon';
import {Touchable} from '../../components/controls/Touchable';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Layout';
import {Avatar} from '../../components/media/Avatar';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import {RADIUS, SPACE, createThemedStyles} from '../../theme';
import {SKY_COVER_HEIGHT, SkyCover} from './SkyCover';

interface ProfilePreviewProps {
  values: Pick<ProviderProfileFields, 'displayName' | 'description' | 'photoKey'>;
  disabled: boolean;
  onPressStep: (step: 'photo' | 'about') => void;
}

const AVATAR_SIZE = 88;
const PENCIL_SIZE = 20;

/** The photo, name and description as on the provider's page. Each opens its step. */
export function ProfilePreview({values, disabled, onPressStep}: ProfilePreviewProps): ReactElement {
  const {t} = useLocale();
  const styles = useStyles();
  const name = values.displayName.trim();
  return (
    <Card style={styles.card}>
      <SkyCover />
      <Touchable
        aria-label={t('providerForm.steps.photo.label')}
        disabled={disabled}
        onPress={() => onPressStep('photo')}
        style={styles.photo}>
        <Avatar name={name} photoKey={values.photoKey} size={AVATAR_SIZE} />
        <View style={styles.cameraBadge}>
          <Icon name="camera" size={16} color="onPrimary" allowFontScaling={false} />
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
          <Icon
            name="pencil-outline"
            size={PENCIL_SIZE}
            allowFontScaling={false}
            color="textSecondary"
          />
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
  photo: {
    alignSelf: 'center',
    marginTop: SKY_COVER_HEIGHT - 0.75 * AVATAR_SIZE,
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
  // The padding balances the pencil, so that the name is centred.
  nameRow: {justifyContent: 'center', paddingStart: PENCIL_SIZE + SPACE.sm},
}));
