import type { Command } from 'commander';

export function addBackOfficeCommands(program: Command): void {
  program.command('stores').description('manage the list of stores');
}
