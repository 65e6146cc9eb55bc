import {
  groupItemsByResult,
  type Inspection,
  type InspectionItem,
} from '../../../../domain/inspections/inspection';
import type { Job } from '../../../../domain/jobs/job';
import { INSPECTION_RESULT_TONES } from '../../../constants/statusTones';
import { joinDetails } from '../../../utils/joinDetails';
import { Account } from '../../account/Account';
import type { PdfBlock, PdfContent } from '../../export/PdfContent';
import type { DocumentLocale } from './DocumentLocale';
import { getInspectionItemLabel } from './getInspectionItemLabel';
import { getJobPartiesBlock, getJobPdfFrame, getParagraphBlocks } from './jobPdfBlocks';

/** Returns null for a photo that is not on the phone and cannot be downloaded, or that a PDF cannot hold. */
async function loadPdfPhoto({ files, device }: Account, photoId: string) {
  const format = (['jpg', 'png'] as const).find(extension => photoId.endsWith(`.${extension}`));
  const isReachable =
    device.isOnline.getValue() || (await device.fileSystem.hasFile(files.getFilePath(photoId)));
  const path = format && isReachable ? await files.fetchFile(photoId).catch(() => null) : null;

  return format && path ? { format, data: await device.fileSystem.readBase64(path) } : null;
}

async function loadPhotoBlocks(
  { t }: DocumentLocale,
  account: Account,
  item: InspectionItem,
): Promise<PdfBlock[]> {
  const loadedPhotos = await Promise.all(
    item.photoIds.map(photoId => loadPdfPhoto(account, photoId)),
  );
  const photos = loadedPhotos.filter(photo => photo !== null);
  const missingCount = item.photoIds.length - photos.length;

  return [
    {
      type: 'heading',
      text: joinDetails(getInspectionItemLabel(t, item), t(`inspections.results.${item.result}`)),
    },
    { type: 'photos', photos },
    ...getParagraphBlocks(
      [missingCount > 0 && t('inspections.missingPhotos', { missingCount })],
      true,
    ),
  ];
}

/** Returns a table of the items, followed by their photos. */
async function loadItemBlocks(
  locale: DocumentLocale,
  account: Account,
  items: InspectionItem[],
): Promise<PdfBlock[]> {
  const { t } = locale;
  if (items.length === 0) {
    return [];
  }
  const blocks: PdfBlock[] = [
    {
      type: 'table',
      columns: [
        { title: t('inspections.item'), weight: 3 },
        { title: t('inspections.result'), weight: 1.6 },
        { title: t('inspections.note'), weight: 4 },
      ],
      rows: items.map(item => [
        getInspectionItemLabel(t, item),
        {
          text: t(`inspections.results.${item.result}`),
          tone: INSPECTION_RESULT_TONES[item.result],
        },
        item.note,
      ]),
    },
  ];
  for (const item of items.filter(({ photoIds }) => photoIds.length > 0)) {
    blocks.push(...(await loadPhotoBlocks(locale, account, item)));
  }
  return blocks;
}

export async function loadInspectionPdf(
  locale: DocumentLocale,
  account: Account,
  job: Job,
  inspection: Inspection,
): Promise<PdfContent> {
  const { t, formatFullDate } = locale;
  const groups = groupItemsByResult(inspection.items);
  const findings = groups.filter(({ result }) => result !== 'ok').flatMap(({ items }) => items);
  const passedItems = inspection.items.filter(({ result }) => result === 'ok');

  return {
    ...getJobPdfFrame(locale, job),
    title: t('inspections.report'),
    subtitleLines: [
      formatFullDate(inspection.at),
      t('inspections.signedBy', { name: inspection.signedByName }),
    ],
    blocks: [
      getJobPartiesBlock(locale, job),
      {
        type: 'heading',
        text: joinDetails(
          ...groups.map(group =>
            t(`inspections.counts.${group.result}`, { value: group.items.length }),
          ),
        ),
      },
      ...(await loadItemBlocks(locale, account, findings)),
      ...(await loadItemBlocks(locale, account, passedItems)),
    ],
  };
}
