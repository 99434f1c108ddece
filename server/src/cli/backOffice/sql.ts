import { pipeline } from 'node:stream/promises';
import { Option, type Command } from 'commander';
import type { OutputFormat } from '../../features/operator/console';
import { asOperator } from './asOperator';

export function addSqlCommand(program: Command): void {
  program
    .command('sql')
    .description('run one statement as an operator')
    .argument('<statement>', 'such as "select * from ops.identity_queue"')
    .addOption(new Option('--format <format>').choices(['table', 'csv', 'json']).default('table'))
    .action(async (statement: string, { format }: { format: OutputFormat }) => {
      const { runStatement } = await import('../../features/operator/console');
      const output = await asOperator((operator) => runStatement(operator, statement, format));
      await pipeline(output, process.stdout);
    });
}
