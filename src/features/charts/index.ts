export { ChartFrame } from './components/ChartFrame';
export { MeterRow } from './components/MeterRow';
export { TitledCard } from './components/TitledCard';
export type { ChartData } from './lib/chartData';
