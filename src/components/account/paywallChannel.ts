import { createSheetChannel } from '@/components';

export const proFeatures = ['reportExport', 'portfolios', 'alerts', 'summaries'] as const;
export type ProFeature = (typeof proFeatures)[number];

const { openSheet, useSheetRequest } = createSheetChannel<ProFeature, 'purchased'>();

export const usePaywallRequest = useSheetRequest;

/** Resolves once the Paywall has closed, to true if the user now has Pro. */
export async function openPaywall(feature: ProFeature): Promise<boolean> {
  return (await openSheet('/paywall', feature)) === 'purchased';
}
