import ImportStep from './ImportStep';
import useFormatter from '../../hooks/useFormatter';
import { describeLimits } from '../../utils/importText';
import AppButton from '../common/AppButton';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';
import IconTile from '../common/IconTile';
import RowContent from '../common/RowContent';
import SecondaryText from '../common/SecondaryText';
import ScrollContent from '../layout/ScrollContent';

const SOURCE_ROWS = [
  { icon: 'car-connected', title: 'Tesla, TeslaMate, Tessie', subtitle: 'Their CSV exports' },
  {
    icon: 'home-lightning-bolt-outline',
    title: 'evcc',
    subtitle: 'Sessions, in English or German',
  },
  { icon: 'table', title: 'Any spreadsheet', subtitle: 'Saved as “CSV UTF-8”' },
];

export default function FileStep({ flow }) {
  const formatter = useFormatter();

  return (
    <ImportStep
      title="Import"
      job={flow.job}
      actions={
        <AppButton label="Choose a CSV file" icon="folder-open-outline" onPress={flow.chooseFile} />
      }
    >
      <ScrollContent>
        <EmptyState
          icon="file-import-outline"
          title="Bring your history along"
          message="Add charges or trips from a CSV file. You see a preview before anything is saved."
        />
        <Card>
          {SOURCE_ROWS.map(({ icon, ...row }) => (
            <RowContent key={icon} leading={<IconTile icon={icon} size={40} />} {...row} />
          ))}
        </Card>
        <SecondaryText>
          Wattmile’s own exports work too. A file can have up to {describeLimits(formatter)}.
        </SecondaryText>
      </ScrollContent>
    </ImportStep>
  );
}
