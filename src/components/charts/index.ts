export { AllocationChart } from './AllocationChart';
export { ChartLegend } from './ChartLegend';
export { getTimestamp } from './geometry';
export { LineChart } from './LineChart';
export type { LineChartData } from './lineChartLayout';
export { MonthlyBarChart } from './MonthlyBarChart';
