import { idSchema, positionQuerySchema, type ReportedItem } from '@certspar/core';
import {
  listReportedItems,
  removeReportedItem,
  restoreReportedItem,
} from '../../services/community/reports';
import { parsedBy, type Commands } from '../tools';

const fieldsOf = (item: ReportedItem) => ({
  Id: item.targetId,
  Kind: item.hidden ? `${item.targetType}, hidden` : item.targetType,
  Reports: Object.entries(item.reasons)
    .map(([reason, count]) => `${count} ${reason}`)
    .join(', '),
  Since: new Date(item.firstReportedAt),
  Author: `${item.author.displayName} (${item.author.id})`,
  Image: item.imageUrl,
  Text: item.text,
});

export const reportCommands: Commands = (program, { withData, print, printFields }) => {
  const reports = program
    .command('reports')
    .description('review reported posts, comments and messages');

  reports
    .command('list')
    .description('show what awaits review, the longest waiting first')
    .option('--cursor <number>', 'go on from a page', parsedBy(positionQuerySchema.shape.cursor))
    .action(async ({ cursor }: { cursor?: number }) => {
      const { items, nextCursor } = await withData(({ db }) => listReportedItems(db, cursor));
      if (items.length === 0) print('Nothing awaits review.');
      for (const item of items) {
        printFields(fieldsOf(item));
        print();
      }
      if (nextCursor) print(`For more, add --cursor ${nextCursor}`);
    });

  reports
    .command('restore')
    .description("dismiss an item's reports, and show it again if it was hidden")
    .argument('<id>', 'as listed', parsedBy(idSchema))
    .action(async (id: string) => {
      const { targetType } = await withData((context) => restoreReportedItem(context, id));
      print(`The ${targetType} is visible, and its reports are dismissed.`);
    });

  reports
    .command('remove')
    .description('erase a reported item for good')
    .argument('<id>', 'as listed', parsedBy(idSchema))
    .action(async (id: string) => {
      const { targetType } = await withData((context) => removeReportedItem(context, id));
      print(`The ${targetType} is removed.`);
    });
};
