import type { Command } from 'commander';
import { z } from 'zod';
import type { StickerOptions } from '../../features/stickers/printStickers';
import { liveSettings, readSettings, sandboxSettings } from '../../settings';
import { repeated } from './arguments';
import { asOperator } from './asOperator';

export function addStickersCommand(program: Command): void {
  program
    .command('stickers')
    .description("write A4 sheets of stores' stickers, to print from a browser")
    .option('--store <code>', 'only this store; may be repeated', repeated)
    .option('--area <area>', 'only the stores of this area')
    .option('--out <file>', 'the file to write', 'stickers.html')
    .action(async (options: StickerOptions) => {
      const { printStickers } = await import('../../features/stickers/printStickers');
      const count = await asOperator((operator, _db, mode) => {
        const settings = mode === 'live' ? liveSettings : sandboxSettings;
        const { REGION_NAME } = readSettings(z.object({ REGION_NAME: settings.shape.REGION_NAME }));
        return printStickers(operator, REGION_NAME, options);
      });
      console.log(`Stickers: ${count}. Open ${options.out} in a browser, and print it on A4.`);
    });
}
