import ImportScreen from '../../screens/Import/ImportScreen';

export const importRoutes = { Import: ImportScreen };
