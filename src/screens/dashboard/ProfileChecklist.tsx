import {isNeutralPhotoKey, type ProviderProfile} from '@havali/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/layout/Card';
import {Icon} from '../../components/art/Icon';
import {Row} from '../../components/layout/Layout';
import {ProgressBar} from '../../components/feedback/ProgressBar';
import {Text} from '../../components/text/Text';
import {Touchable} from '../../components/controls/Touchable';
import {useOwnPortfolio} from '../../hooks/provider/useOwnPortfolio';
import {useLocale} from '../../hooks/useLocale';
import {SIZE, SPACE} from '../../theme';

const STEP_ROUTES = {
  profile: 'EditProvider',
  position: 'EditProvider',
  workingHours: 'WorkingHours',
  portfolio: 'PortfolioManager',
  license: 'Licenses',
} as const;

interface Step {
  name: keyof typeof STEP_ROUTES;
  isDone: boolean;
}

function listSteps(provider: ProviderProfile, photoCount: number): Step[] {
  return [
    // Registration requires the photo and the description, but an admin can remove either.
    {name: 'profile', isDone: provider.description !== '' && !isNeutralPhotoKey(provider.photoKey)},
    {name: 'position', isDone: provider.lat !== null},
    {name: 'workingHours', isDone: provider.workingHours !== null},
    {name: 'portfolio', isDone: photoCount > 0},
    {name: 'license', isDone: provider.licenses.length > 0},
  ];
}

function StepRow({name, isDone}: Step): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const title = t(`dashboard.checklist.${name}`);
  return (
    <Touchable
      aria-label={isDone ? t('dashboard.checklist.doneStep', {title}) : title}
      onPress={() => navigation.navigate(STEP_ROUTES[name])}
      style={styles.step}>
      <Icon
        name={isDone ? 'check-circle' : 'circle-outline'}
        color={isDone ? 'primary' : 'textSecondary'}
      />
      <Text
        weight={isDone ? 'regular' : 'medium'}
        color={isDone ? 'textSecondary' : 'text'}
        style={styles.title}>
        {title}
      </Text>
      {!isDone && <Icon name="chevron-right" color="textSecondary" />}
    </Touchable>
  );
}

/** Renders nothing once every step is done. */
export function ProfileChecklist({provider}: {provider: ProviderProfile}): ReactElement | null {
  const {t} = useLocale();
  const portfolio = useOwnPortfolio().data;
  const steps = portfolio ? listSteps(provider, portfolio.length) : [];
  const doneCount = steps.filter(step => step.isDone).length;
  if (doneCount === steps.length) {
    return null;
  }
  return (
    <Card>
      <Row gap="sm">
        <Text role="heading" weight="bold" style={styles.title}>
          {t('dashboard.checklist.title')}
        </Text>
        <Text variant="label" weight="bold" color="primary">
          {t('common.fraction', {value: doneCount, total: steps.length})}
        </Text>
      </Row>
      <ProgressBar fraction={doneCount / steps.length} />
      <View>
        {steps.map(step => (
          <StepRow key={step.name} {...step} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: {flex: 1},
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.touchTarget,
    paddingVertical: SPACE.sm,
  },
});
