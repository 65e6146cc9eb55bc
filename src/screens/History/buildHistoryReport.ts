import type { TFunction } from 'i18next';
import type { VehicleHistory } from '../../../domain/history/buildVehicleHistory';
import type { VehicleOverview } from '../../../domain/vehicles/buildVehicleOverview';
import { getVehicleName } from '../../../domain/vehicles/vehicle';
import type { PdfContent } from '../../services/export/PdfContent';
import type { Formatters } from '../../utils/createFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { describeHistoryEntry } from './describeHistoryEntry';

export function buildHistoryReport(
  t: TFunction,
  formatters: Formatters,
  overview: VehicleOverview,
  history: VehicleHistory,
): PdfContent {
  const { formatDistance, formatFullDate, formatMoney, formatPattern } = formatters;
  const { vehicle, odometerKm, today } = overview;

  const rows = history.entries.map(entry => {
    const { title, detail, providerName } = describeHistoryEntry(t, formatters, entry, today);
    return [
      formatPattern(entry.date, 'D MMM YYYY'),
      { text: title, detail },
      providerName,
      entry.odometerKm === null ? '' : formatDistance(entry.odometerKm),
      entry.cost === null ? '' : formatMoney(entry.cost),
    ];
  });

  return {
    issuer: {
      name: getVehicleName(vehicle),
      lines: [
        joinDetails(
          vehicle.plate,
          String(vehicle.year),
          t(`vehicles.fuelTypes.${vehicle.fuelType}`),
        ),
        joinDetails(formatDistance(odometerKm), vehicle.vin),
      ],
    },
    title: t('history.reportTitle'),
    subtitleLines: [formatFullDate(today)],
    blocks: [
      {
        type: 'table',
        columns: [
          { title: t('vehicles.date'), weight: 3 },
          { title: t('history.work'), weight: 7 },
          { title: t('history.provider'), weight: 4 },
          { title: t('vehicles.odometer'), weight: 3, align: 'right' },
          { title: t('vehicles.cost'), weight: 3.6, align: 'right' },
        ],
        rows,
      },
      {
        type: 'totals',
        rows: [
          {
            label: t('history.totalCost'),
            value: formatMoney(history.totalCost),
            isEmphasized: true,
          },
        ],
      },
    ],
    footer: t('history.reportFooter'),
  };
}
