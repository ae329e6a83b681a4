import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/layout/Card';
import {Column, Row} from '../../components/layout/Layout';
import {Text} from '../../components/text/Text';
import {SPACE} from '../../theme';
import {StepDots, type SignInStep} from './StepDots';

interface StepCardProps {
  step: SignInStep;
  title: string;
  message: string;
  /** A link that follows `message`. */
  link?: ReactNode;
  children: ReactNode;
}

export function StepCard({step, title, message, link, children}: StepCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <StepDots currentStep={step} />
      <Column>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Row wrap style={styles.centeredRow}>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
          {link}
        </Row>
      </Column>
      <Column gap="md">{children}</Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACE.lg, paddingTop: SPACE.xl},
  centeredRow: {justifyContent: 'center', columnGap: SPACE.sm},
});
