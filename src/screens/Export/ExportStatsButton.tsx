import Download from 'lucide-react-native/icons/download';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {useDialogs} from '../../components/DialogProvider';
import {useNow} from '../../hooks/useNow';
import {fetchTeamStatsCsv} from '../../services/spreadsheets/exports.api';
import {getTimeZone} from '../../utils/timeZone';
import {formatWeekRange, getWeekStart} from '../Stats/weeks';
import {useCsvExport} from './useCsvExport';

export function ExportStatsButton({weekStart}: {weekStart: string}): ReactElement {
  const now = useNow();
  const dialogs = useDialogs();
  const {isExporting, exportFile} = useCsvExport();

  function showTableMenu(): void {
    const week = {weekStart, timeZone: getTimeZone()};
    dialogs.showMenu('Export as CSV', [
      {
        label: 'By member',
        description: 'Shares, opens, follow-ups and conversions',
        icon: Users,
        tone: 'info',
        onPress: () => exportFile(fetchTeamStatsCsv({...week, table: 'members'})),
      },
      {
        label: 'By item',
        description: 'Shares, open rates and watch rates',
        icon: LibraryBig,
        tone: 'accent',
        onPress: () => exportFile(fetchTeamStatsCsv({...week, table: 'items'})),
      },
    ]);
  }

  return (
    <Button
      label={`Export ${weekStart === getWeekStart(now) ? 'this week' : formatWeekRange(weekStart, now)}`}
      variant="surface"
      icon={Download}
      busy={isExporting}
      onPress={showTableMenu}
    />
  );
}
