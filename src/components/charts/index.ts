export { AllocationChart } from './AllocationChart';
export { ChartLegend, type LegendItem } from './ChartLegend';
export { LineChart } from './LineChart';
export type { ChartMarker, LineChartData } from './lineChartLayout';
export { MonthlyBarChart } from './MonthlyBarChart';
