import {Fragment, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from '../../components/layout/Card';
import {ExpandableRow} from '../../components/layout/ExpandableRow';
import {IconTile} from '../../components/art/IconTile';
import {Sheet, type SheetState} from '../../components/overlays/Sheet';
import {Text} from '../../components/text/Text';
import {useLocale} from '../../hooks/useLocale';
import {SPACE} from '../../theme';

const HELP_TOPICS = [
  {name: 'cost', icon: 'phone', hue: 'green'},
  {name: 'verification', icon: 'check-decagram', hue: 'blue'},
  {name: 'followUps', icon: 'calendar-check', hue: 'violet'},
  {name: 'reminders', icon: 'bell', hue: 'amber'},
  {name: 'complaints', icon: 'flag', hue: 'red'},
  {name: 'registration', icon: 'toolbox', hue: 'teal'},
] as const;

export function HelpSheet(props: SheetState): ReactElement {
  const {t} = useLocale();
  return (
    <Sheet {...props} isFullHeight title={t('support.help')}>
      <View>
        {HELP_TOPICS.map(({name, icon, hue}, index) => (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <ExpandableRow
              leading={<IconTile icon={icon} hue={hue} />}
              title={t(`support.topics.${name}.question`)}>
              <Text color="textSecondary" style={styles.answer}>
                {t(`support.topics.${name}.answer`)}
              </Text>
            </ExpandableRow>
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({answer: {paddingBottom: SPACE.md}});
