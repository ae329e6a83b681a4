import type {Review} from '@havali/domain';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useLocale} from '../../hooks/useLocale';
import {describeDay} from '../../i18n/describeTime';
import {useNow} from '../../store/clockStore';
import {useOwnProviderId} from '../../store/sessionStore';
import {RADIUS, SPACE, createThemedStyles, useHasRoomForIcon} from '../../theme';
import {Icon} from '../art/Icon';
import {Avatar} from '../media/Avatar';
import {Badge} from '../feedback/Badge';
import {Card} from '../layout/Card';
import {Column, Row} from '../layout/Layout';
import {CollapsibleText} from '../text/CollapsibleText';
import {Text} from '../text/Text';
import {Stars} from './Stars';

interface ReviewCardProps {
  review: Review;
  /** A control beside the author's name. */
  trailing?: ReactNode;
  /** Actions below the reply. */
  children?: ReactNode;
}

export function ReviewCard({review, trailing, children}: ReviewCardProps): ReactElement {
  const {t, language} = useLocale();
  const styles = useStyles();
  const hasRoomForAvatar = useHasRoomForIcon();
  const isOwnReply = useOwnProviderId() === review.providerId;
  const authorName = review.authorName ?? t('providerPage.formerUser');
  const day = describeDay(t, language, review.createdAt, useNow());
  return (
    <Card>
      <Row gap="md">
        {hasRoomForAvatar && <Avatar name={authorName} size={40} />}
        <Column fill>
          <Text weight="bold">{authorName}</Text>
          <Row wrap style={styles.ratingLine}>
            <Stars rating={review.rating} />
            <Text variant="caption" color="textSecondary">
              {review.isEdited ? t('providerPage.editedOn', {day}) : day}
            </Text>
          </Row>
        </Column>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </Row>
      {review.text !== '' && <CollapsibleText>{review.text}</CollapsibleText>}
      {review.hasDoneFollowUp && (
        <Row>
          <Badge tone="primary" icon="check" label={t('providerPage.followUpDone')} />
        </Row>
      )}
      {review.reply !== null && (
        <View style={styles.reply}>
          <Text variant="label" weight="bold" color="textSecondary">
            {t(isOwnReply ? 'providerReviews.replyLabel' : 'providerPage.providerReply')}
          </Text>
          {review.isReplyOutdated && (
            <Row gap="xs">
              <Icon name="history" size={16} color="warning" />
              <Text variant="caption" color="warning">
                {t('providerPage.replyOutdated')}
              </Text>
            </Row>
          )}
          <CollapsibleText>{review.reply}</CollapsibleText>
        </View>
      )}
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  ratingLine: {columnGap: SPACE.sm},
  // The negative margin aligns the icon, not its touch target, with the card's padding.
  trailing: {alignSelf: 'flex-start', marginEnd: -SPACE.sm},
  reply: {padding: SPACE.md, borderRadius: RADIUS.control, backgroundColor: colors.surfaceMuted},
}));
