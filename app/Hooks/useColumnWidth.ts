import { METRICS } from '@Constants/Theme';
import { useWindowDimensions } from 'react-native';

/** The width of the column that the app draws in, known before the first layout. */
export const useColumnWidth = (): number => Math.min(useWindowDimensions().width, METRICS.column);
