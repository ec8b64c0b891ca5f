import Download from 'lucide-react-native/icons/download';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {fetchLibraryCsv} from '../../services/spreadsheets/exports.api';
import {useCsvExport} from './useCsvExport';

export function ExportLibraryCard({isOnline}: {isOnline: boolean}): ReactElement {
  const {isExporting, exportFile} = useCsvExport();
  return (
    <Card title="Export">
      <Text color="textMuted">
        Save your scripts, guides and links as a CSV file. Videos, PDFs and photos are listed
        without their files.
      </Text>
      <Button
        label="Export library"
        variant="tinted"
        icon={Download}
        busy={isExporting}
        disabled={!isOnline}
        onPress={() => exportFile(fetchLibraryCsv())}
      />
    </Card>
  );
}
