import type { RiskLevel } from '@/domain/workloadReport';
import type { ColorName, Tone } from '@/theme';

export const RISK_LEVELS: Record<RiskLevel, { label: string; tone: Tone; color: ColorName }> = {
  low: { label: 'Low', tone: 'success', color: 'successGraphic' },
  medium: { label: 'Medium', tone: 'warning', color: 'warningGraphic' },
  high: { label: 'High', tone: 'danger', color: 'dangerGraphic' },
};
