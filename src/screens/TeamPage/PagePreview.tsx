import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Text} from '../../components/Text';
import type {Account, TeamPage} from '../../services/generated/api';
import {fillText} from '../../services/generated/placeholders';
import {createStyles, radius, useColors} from '../../theme';
import {usePlaceholderValues} from '../MemberFields/usePlaceholderValues';
import {TeamLogo} from './TeamLogo';

/** A sketch of a recipient's page with the current settings. */
export function PagePreview({page, account}: {page: TeamPage; account: Account}): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const values = usePlaceholderValues('');
  const {user, team} = account;
  const firstName = user.displayName?.split(/\s/, 1)[0];
  const {primary, tint} = page.colorChoices.find(({name}) => name === page.color) ?? {};
  const labels = [
    ...page.buttons.map(button => fillText(button.label, values)),
    ...(page.isInterestEnabled ? ["I'm interested"] : []),
    ...(user.contactMethod ? [`Message ${firstName}`] : []),
  ];
  const isFirstButtonWide = page.buttons.length === 1;
  return (
    <View aria-hidden style={styles.page}>
      <View style={[styles.band, {backgroundColor: primary}]}>
        <Avatar name={user.displayName} photoPath={user.photoPath} tone="neutral" />
        <View style={styles.sender}>
          <Text variant="label" color="onBrand">
            {firstName} sent you a guide
          </Text>
          <Text variant="caption" color="onBrand">
            {team?.name}
          </Text>
        </View>
        {page.logoPath !== null && <TeamLogo path={page.logoPath} />}
      </View>
      <View style={styles.content}>
        <View style={[styles.line, styles.headingLine]} />
        <View style={styles.line} />
        <View style={styles.buttons}>
          {labels.map((label, index) => (
            <View
              key={index}
              style={[
                styles.button,
                index === 0 && isFirstButtonWide && styles.wideButton,
                {backgroundColor: index ? tint : primary},
              ]}>
              <Text variant="label" style={{color: index ? primary : colors.onBrand}}>
                {label}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  page: {
    overflow: 'hidden',
    borderWidth: 4,
    borderColor: colors.surface,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  band: {flexDirection: 'row', alignItems: 'center', gap: 10, padding: 14},
  sender: {flex: 1},
  content: {gap: 10, padding: 14},
  line: {height: 8, borderRadius: radius.full, backgroundColor: colors.track},
  headingLine: {width: '55%', height: 12},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 6},
  button: {
    flexGrow: 1,
    minWidth: '40%',
    alignItems: 'center',
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radius.full,
  },
  wideButton: {width: '100%'},
}));
