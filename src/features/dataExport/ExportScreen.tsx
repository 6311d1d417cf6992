import Activity from 'lucide-react-native/icons/activity';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Share from 'lucide-react-native/icons/share';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import type { DataExport } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EQUIPMENT_ICONS } from '@/components/EquipmentGlyph';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useCurrentTime } from '@/services/useCurrentTime';
import { formatShortDate, formatTimeOfDay } from '@/units/dates';

import { isBuilding, useDataExport } from './useDataExport';

function ExportStatus({ dataExport }: { dataExport: DataExport }): ReactElement {
  const nowMs = useCurrentTime();
  const { state, progress, expiresAt } = dataExport;

  if (state === 'failed')
    return <Banner variant="error" message="The export didn’t finish. Please try again." />;
  if (state === 'expired')
    return (
      <Banner variant="info" message="Your last export has expired. You can make a new one." />
    );
  if (state === 'ready' && expiresAt) {
    return (
      <Card variant="highlight">
        <Text variant="subheading">Your export is ready</Text>
        <Text tone="textSecondary">
          Available until {formatShortDate(expiresAt, nowMs)} at {formatTimeOfDay(expiresAt)}.
        </Text>
      </Card>
    );
  }
  return (
    <Card variant="highlight">
      <Text variant="subheading">Preparing your export</Text>
      <ProgressBar label="Export progress" progress={progress} />
      <Text tone="textSecondary">It continues if you leave.</Text>
    </Card>
  );
}

export function ExportScreen(): ReactElement {
  const { dataExport, error, isBusy, requestExport, shareExport } = useDataExport();

  const footer =
    dataExport?.state === 'ready' ? (
      <>
        <Button
          label="Share export"
          icon={Share}
          isLoading={isBusy}
          onPress={() => shareExport(dataExport.id)}
        />
        <Button
          label="Make a new export"
          variant="secondary"
          disabled={isBusy}
          onPress={requestExport}
        />
      </>
    ) : (
      <Button
        label="Export my data"
        icon={FileArchive}
        isLoading={isBusy || isBuilding(dataExport)}
        onPress={requestExport}
      />
    );

  return (
    <Screen
      title="Export"
      subtitle="Everything we hold about you in one download, with spreadsheets you can open."
      backButton="back"
      footer={footer}
    >
      {error ? <Banner variant="error" message={getErrorMessage(error)} /> : null}
      {dataExport && <ExportStatus dataExport={dataExport} />}
      <RowGroup>
        <ListRow
          leading={<IconBadge icon={Activity} tone="power" />}
          title="Workouts"
          subtitle="Totals, sets and every recorded second"
        />
        <ListRow
          leading={<IconBadge icon={EQUIPMENT_ICONS.scale} tone="cadence" />}
          title="Weigh-ins"
          subtitle="Weight and body composition"
        />
        <ListRow
          leading={<IconBadge icon={UserRound} tone="energy" />}
          title="Account"
          subtitle="Profile, devices, plans and board results"
        />
      </RowGroup>
    </Screen>
  );
}
