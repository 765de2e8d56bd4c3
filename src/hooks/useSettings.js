import { useSelector } from 'react-redux';

import { selectSettings } from '../store/settingsSlice';

export default function useSettings() {
  return useSelector(selectSettings);
}
