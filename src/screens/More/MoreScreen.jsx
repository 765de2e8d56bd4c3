import { Fragment } from 'react';

import SyncStatusRow from '../../components/account/SyncStatusRow';
import IconTile from '../../components/common/IconTile';
import LinkRow from '../../components/common/LinkRow';
import SectionHeader from '../../components/common/SectionHeader';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import TabHeader from '../../components/layout/TabHeader';

function defineLink(routeName, icon, title, subtitle) {
  return { routeName, icon, title, subtitle };
}

const SECTIONS = {
  Garage: [
    defineLink('Vehicles', 'car-electric', 'Vehicles', 'Details, range and battery health'),
    defineLink(
      'SavedLocations',
      'home-map-marker',
      'Saved locations',
      'Home, work and their prices',
    ),
    defineLink('Networks', 'ev-station', 'Networks', 'Built in, and your own'),
  ],
  Reports: [
    defineLink('MileageReport', 'briefcase-outline', 'Mileage report', 'Business trips, to claim'),
    defineLink(
      'HomeChargingReport',
      'home-lightning-bolt-outline',
      'Home charging report',
      'By vehicle, for reimbursement',
    ),
    defineLink('Export', 'export-variant', 'Export', 'Excel, CSV or JSON'),
  ],
  'Your data': [
    defineLink('Backup', 'backup-restore', 'Backup and restore', 'Everything in one file'),
    defineLink('Import', 'file-import-outline', 'Import', 'From another app or a spreadsheet'),
  ],
  App: [
    defineLink('Settings', 'cog-outline', 'Settings', 'Units, currency, theme and support'),
    defineLink('About', 'information-outline', 'About', 'Privacy and credits'),
  ],
};

export default function MoreScreen({ navigation }) {
  return (
    <Screen>
      <TabHeader title="More" />
      <ScrollContent gap={8}>
        <SyncStatusRow />
        {Object.entries(SECTIONS).map(([sectionTitle, links]) => (
          <Fragment key={sectionTitle}>
            <SectionHeader title={sectionTitle} />
            {links.map(({ routeName, icon, ...textProps }) => (
              <LinkRow
                key={routeName}
                leading={<IconTile icon={icon} size={40} />}
                onPress={() => navigation.navigate(routeName)}
                {...textProps}
              />
            ))}
          </Fragment>
        ))}
      </ScrollContent>
    </Screen>
  );
}
