import { Platform } from 'react-native';

import DateTimeDialog from './DateTimeDialog';
import DateTimeSheet from './DateTimeSheet';

export default Platform.OS === 'android' ? DateTimeDialog : DateTimeSheet;
