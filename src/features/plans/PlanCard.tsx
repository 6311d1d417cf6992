import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Plan } from '@/api/types';
import { Card } from '@/components/Card';
import { EQUIPMENT_ICONS } from '@/components/EquipmentGlyph';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useProfile } from '@/features/account/AccountContext';
import { useClasses } from '@/features/classes/useCatalogue';
import { GOAL_OPTIONS } from '@/features/profile/profileOptions';
import { DEVICE_KIND_NAMES } from '@/units/equipment';

import { PlanCover } from './PlanCover';
import { describePlan } from './planLabels';
import { PlanProgressBar } from './PlanProgressBar';
import { buildPlanPreview } from './planView';
import { useLatestPlan, useTrainingDate } from './useLatestPlan';

const GOAL_TINTS = {
  loseFat: 'heartRate',
  buildStrength: 'energy',
  endurance: 'cadence',
  general: 'accent',
} as const;

export function PlanCard({ plan }: { plan: Plan }): ReactElement {
  const { goal } = useProfile();
  const latestPlan = useLatestPlan();
  const preview = buildPlanPreview(plan, useClasses().data ?? [], useTrainingDate());
  const joinedPlan = latestPlan?.enrollment.planId === plan.id ? latestPlan : null;
  const isActive = joinedPlan?.enrollment.state === 'active';
  const tint = GOAL_TINTS[plan.goal];
  const goalLabel = GOAL_OPTIONS.find(({ value }) => value === plan.goal)?.label;
  const catalogueLabel = plan.goal === goal ? `${goalLabel} · Your goal` : goalLabel;
  const joinedLabel = isActive ? 'Your plan' : 'Finished';

  return (
    <Card
      variant={isActive ? 'highlight' : 'plain'}
      tint={isActive ? undefined : tint}
      onPress={() => router.push(`/plans/${plan.id}`)}
    >
      <Column gap="xs">
        <Text variant="label" tone={isActive ? 'accent' : tint}>
          {joinedPlan ? joinedLabel : catalogueLabel}
        </Text>
        <Text variant="heading">{plan.title}</Text>
        <Text variant="caption">{describePlan(preview.enrollment, preview.equipment)}</Text>
      </Column>
      {joinedPlan ? (
        <PlanProgressBar plan={joinedPlan} />
      ) : (
        <>
          <PlanCover plan={preview} />
          <Row gap="lg" wrap>
            {preview.equipment.map((kind) => (
              <Row key={kind} gap="sm">
                <Icon icon={EQUIPMENT_ICONS[kind]} tone={kind} size="iconLarge" />
                <Text variant="captionStrong">{DEVICE_KIND_NAMES[kind]}</Text>
              </Row>
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}
