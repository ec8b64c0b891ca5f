import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {Card, DividedRows} from '../../components/Card';
import {Text} from '../../components/Text';
import {useAppSelector} from '../../hooks/useStore';
import type {Playbook, PlaybookStep} from '../../services/generated/api';
import {selectItemsById} from '../../services/library/library.slice';
import {selectMemberFields} from '../../services/memberFields/memberFields';
import {useSavePlaybookProgressMutation} from '../../services/playbook/playbook.api';
import {useColors} from '../../theme';
import {getFirstName} from '../../utils/text';
import {describeItemType} from '../Library/itemTypes';
import {formatFieldNames} from '../MemberFields/fieldKinds';
import {OwnFieldsSheet} from '../MemberFields/OwnFields';
import {StepRow, type StepView} from './StepRow';

const RING_SIZE = 52;
const RING_RADIUS = 23;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function CompletionRing({fraction}: {fraction: number}): ReactElement {
  const colors = useColors();
  const circle = {cx: '50%', cy: '50%', r: RING_RADIUS, strokeWidth: 6, fill: 'none'};
  return (
    <Svg aria-hidden width={RING_SIZE} height={RING_SIZE} style={styles.ring}>
      <Circle {...circle} stroke={colors.border} />
      {fraction > 0 && (
        <Circle
          {...circle}
          stroke={colors.chartFollowUps}
          strokeLinecap="round"
          strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]}
        />
      )}
    </Svg>
  );
}

/** An item that is not in this phone's library yet, or no longer, has no row. */
function useStepViews(steps: PlaybookStep[], onEditLinks: () => void): StepView[] {
  const navigation = useNavigation();
  const itemsById = useAppSelector(selectItemsById);
  const fields = useAppSelector(selectMemberFields);
  const [saveProgress] = useSavePlaybookProgressMutation();

  const setupViews = {
    links: {title: 'Add your links', subtitle: formatFieldNames(fields), onPress: onEditLinks},
    keyboard: {
      title: 'Set up your keyboard',
      subtitle: 'Send from any chat',
      onPress: () => navigation.navigate('KeyboardSetup'),
    },
    share: {
      title: 'Send your first share',
      onPress: () => navigation.navigate('Tabs', {screen: 'LibraryTab'}, {pop: true}),
    },
  };

  function openItem(itemId: string): void {
    saveProgress({openedItemId: itemId});
    navigation.navigate('ItemDetail', {itemId});
  }

  return steps.flatMap(({kind, itemId, isDone}) => {
    if (kind !== 'item') {
      return {...setupViews[kind], key: kind, isDone};
    }
    const item = itemsById[itemId ?? ''];
    if (!item) {
      return [];
    }
    const {id, title} = item;
    return {key: id, title, subtitle: describeItemType(item), isDone, onPress: () => openItem(id)};
  });
}

interface Props {
  playbook: Playbook;
  /** Shown at the end of the title's line. */
  accessory?: ReactNode;
}

export function ChecklistCard({playbook, accessory}: Props): ReactElement {
  const [isEditingLinks, setIsEditingLinks] = useState(false);
  const steps = useStepViews(playbook.steps, () => setIsEditingLinks(true));
  const doneCount = steps.filter(step => step.isDone).length;
  const nextStep = steps.find(step => !step.isDone);
  const source = playbook.ownerName ? ` · from ${getFirstName(playbook.ownerName)}` : '';
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <CompletionRing fraction={doneCount / steps.length} />
        <View style={styles.titles}>
          <Text variant="heading" role="heading">
            Start here
          </Text>
          <Text variant="caption" color="textMuted">
            {`${doneCount} of ${steps.length} done${source}`}
          </Text>
        </View>
        {accessory}
      </View>
      <DividedRows>
        {steps.map((step, index) => (
          <StepRow key={step.key} step={step} position={index + 1} isNext={step === nextStep} />
        ))}
      </DividedRows>
      <OwnFieldsSheet visible={isEditingLinks} onClose={() => setIsEditingLinks(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 4, paddingBottom: 8},
  header: {flexDirection: 'row', alignItems: 'center', gap: 12},
  ring: {transform: [{rotate: '-90deg'}]},
  titles: {flex: 1},
});
