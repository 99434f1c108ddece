import { Option, type Command } from 'commander';
import type { ReportOptions } from '../../features/reports/report';
import { day } from './arguments';
import { asOperator } from './asOperator';

export function addReportCommand(program: Command): void {
  program
    .command('report')
    .description('write results by issuer, offer and store, with the subsidy that each issuer owes')
    .option('--from <day>', 'the first day (default: the beginning)', day)
    .option('--to <day>', 'the last day (default: today)', day)
    .addOption(new Option('--format <format>').choices(['xlsx', 'csv']).default('xlsx'))
    .option('--out <folder>', 'where to write', 'reports')
    .action(async (options: ReportOptions) => {
      const { writeReport } = await import('../../features/reports/report');
      const files = await asOperator((operator) => writeReport(operator, options));
      console.log(files.join('\n'));
    });
}
