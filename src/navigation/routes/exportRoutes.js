import BackupScreen from '../../screens/Backup/BackupScreen';
import ExportScreen from '../../screens/Export/ExportScreen';
import HomeChargingReportScreen from '../../screens/Reports/HomeChargingReportScreen';
import MileageRateScreen from '../../screens/Reports/MileageRateScreen';
import MileageReportScreen from '../../screens/Reports/MileageReportScreen';

export const exportRoutes = {
  Export: ExportScreen,
  Backup: BackupScreen,
  MileageReport: MileageReportScreen,
  MileageRate: MileageRateScreen,
  HomeChargingReport: HomeChargingReportScreen,
};
