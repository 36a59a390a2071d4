import type { Report, ReportRequest } from '@library-manager/core';
import { useState } from 'react';
import { useStored } from '../../hooks/use-stored';
import { usePreference } from '../../stores/core-stores';

interface ReportView {
  request: ReportRequest;
  report: Report | undefined;
  change: (change: Partial<ReportRequest>) => void;
}

export function useReport(): ReportView {
  const [request, setRequest] = useState<ReportRequest>({
    period: 'week',
    back: 0,
    rankBy: 'plays',
  });
  const report = useStored({
    key: ['report', request, usePreference('weekStart')],
    topics: ['sessions', 'tracks'],
    holdsPrevious: true,
    read: ({ statistics }) => statistics.report(request),
  });
  return { request, report, change: (change) => setRequest({ ...request, ...change }) };
}
